import type { Schemas } from '../api/wireTypes';

// On the phone a field without a value is null, never absent, as in a pull.
export type Product = Required<Schemas['Product']>;
export type Tag = Required<Schemas['Tag']>;
export type Purchase = Required<Schemas['Purchase']>;
export type Profile = Required<Schemas['Profile']>;

export type Nutrition = NonNullable<Product['nutrition']>;
export type Rating = Product['rating'];

type EditableFields<T> = Omit<T, 'id' | 'ownerId' | 'createdAt' | 'updatedAt'>;

export type ProductChanges = Partial<EditableFields<Product>>;
export type NewProduct = ProductChanges & Pick<Product, 'name' | 'rating'>;
export type PurchaseChanges = Partial<Omit<EditableFields<Purchase>, 'productId'>>;
export type NewPurchase = PurchaseChanges & Omit<EditableFields<Purchase>, 'quantityLabel'>;
export type ProfileChanges = Partial<Schemas['ProfileFields']>;

export interface RecordsByEntity {
  product: Product;
  tag: Tag;
  purchase: Purchase;
  profile: Profile;
}

export type Entity = keyof RecordsByEntity;
export type LiveRecord<E extends Entity = Entity> = RecordsByEntity[E];

export interface Tombstone {
  deleted: true;
  updatedAt: string;
  /** The duplicate that replaced this record on the server. */
  mergedIntoId?: string;
}

export type StoredRecord<E extends Entity = Entity> = LiveRecord<E> | Tombstone;
export type RecordTables = { [E in Entity]: Map<string, StoredRecord<E>> };

export interface RecordAddress<E extends Entity = Entity> {
  entity: E;
  id: string;
}

export interface RecordWrite extends RecordAddress {
  record: StoredRecord;
}

export function isLive<T extends LiveRecord>(record: T | Tombstone | undefined): record is T {
  return record !== undefined && !('deleted' in record);
}

export function createRecordTables(): RecordTables {
  return { product: new Map(), tag: new Map(), purchase: new Map(), profile: new Map() };
}

export const EMPTY_PRODUCT_FIELDS: Omit<EditableFields<Product>, 'name' | 'rating'> = {
  barcode: null,
  brand: null,
  imageKey: null,
  imageUrlRemote: null,
  notes: null,
  tagIds: [],
  lookupStatus: null,
  lookupBrand: null,
  offFetchedAt: null,
  nutrition: null,
  nutritionBasis: null,
  ingredientsText: null,
  isOrganic: null,
  packageQuantity: null,
};
