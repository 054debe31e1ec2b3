// This module loads React Native. Pure code imports src/store/collectionSelectors directly.
export { ApiError } from '../api/ApiError';
export type { Contribution, Tokens } from '../api/wireTypes';
export type { Preferences } from '../db/deviceDatabase';
export type { SyncErrorReason } from '../db/queueEntries';
export type {
  NewProduct,
  NewPurchase,
  Nutrition,
  Product,
  ProductChanges,
  Profile,
  Purchase,
  PurchaseChanges,
  Rating,
  Tag,
} from '../db/records';
export type { CollectionActions } from '../store/collectionActions';
export { CollectionError } from '../store/CollectionError';
export * from '../store/collectionSelectors';
export type { CollectionState } from '../store/collectionState';
export type { EntitlementState, EntitlementStatus } from '../store/entitlement';
export type { SyncState } from '../sync/syncEngine';
export type { FailedItem } from '../sync/syncStatus';
export { createRuntime, type Runtime } from './createRuntime';
export * from './hooks/accountHooks';
export * from './hooks/runtimeHooks';
export { RuntimeProvider } from './hooks/RuntimeProvider';
export type { Account } from './openAccount';
export type { SessionActions, SessionState, SessionStatus } from './session';
