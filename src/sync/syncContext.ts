import type { AccountApi } from '../api/accountApi';
import type { AccountScope } from '../store/accountScope';
import type { Replica } from '../store/replica';

export interface SyncContext extends AccountScope {
  api: AccountApi;
  replica: Replica;
}

export function isOnline(context: SyncContext): boolean {
  return context.deviceStatus.getState().isOnline;
}
