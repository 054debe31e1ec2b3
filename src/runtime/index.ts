// This module loads React Native. Pure code imports src/store/collectionSelectors directly.
export { ApiError } from '../api/ApiError';
export type { Contribution, Tokens } from '../api/wireTypes';
export type {
  NewProduct,
  Nutrition,
  Product,
  ProductChanges,
  Purchase,
  Rating,
  Tag,
} from '../db/records';
export { CollectionError } from '../store/CollectionError';
export * from '../store/collectionSelectors';
export type { CollectionState } from '../store/collectionState';
export type { FailedItem } from '../sync/syncStatus';
export * from './hooks/accountHooks';
export * from './hooks/runtimeHooks';
export { RuntimeProvider } from './hooks/RuntimeProvider';
export type { Account } from './openAccount';
