import type { User } from '../memory-server/userRegistry';
import type { RecordLists } from './factories';

/** Stores the records on the memory server, with `user` as their owner. */
export function seedUser(
  user: User,
  { products = [], tags = [], purchases = [] }: RecordLists,
): void {
  const ownerId = user.id;
  for (const tag of tags) user.records.putRecord('tag', { ...tag, ownerId });
  for (const product of products) user.records.putRecord('product', { ...product, ownerId });
  for (const purchase of purchases) user.records.putRecord('purchase', { ...purchase, ownerId });
}
