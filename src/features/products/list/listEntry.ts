import type { Product, Tag } from '../../../db/records';

/** A product of the list with its derived values. An edit of it or its tags replaces the entry. */
export interface ListEntry {
  readonly product: Product;
  readonly tags: readonly Tag[];
  /** Null until first use, so that launch does not wait for it. */
  searchText: string | null;
  /** Null until a sort order needs it. */
  nameKey: string | null;
}
