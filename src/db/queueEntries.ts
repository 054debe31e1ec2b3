import type { SyncOp } from '../api/wireTypes';

/** Why an op or an image has not reached the server. */
export type SyncErrorReason =
  | 'network'
  | 'serverUnavailable'
  | 'invalidRecord'
  | 'unknownProduct'
  | 'accountLimitReached'
  | 'invalidImage'
  | 'refused';

export interface AttemptHistory {
  attempts: number;
  lastError: SyncErrorReason | null;
}

export interface OutboxEntry extends AttemptHistory {
  sequence: number;
  op: SyncOp;
}

export interface UploadEntry extends AttemptHistory {
  imageKey: string;
  productId: string;
}

/** The product that an op changes, or whose purchase it saves. */
export function getProductId({ op }: OutboxEntry): string | null {
  if (op.entity === 'product') return op.entityId;
  return op.op === 'upsert' && op.entity === 'purchase' ? op.payload.productId : null;
}

/** The image that an op gives to a product. */
export function getAssignedImageKey(op: SyncOp): string | null {
  if (op.op !== 'upsert' || op.entity !== 'product') return null;
  return op.changedFields.includes('imageKey') ? (op.payload.imageKey ?? null) : null;
}
