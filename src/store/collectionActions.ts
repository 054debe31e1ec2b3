import { isEqual, isUndefined, omitBy } from 'es-toolkit';
import { v4 as generateUuid } from 'uuid';

import {
  EMPTY_PRODUCT_FIELDS,
  type Entity,
  isLive,
  type LiveRecord,
  type NewProduct,
  type NewPurchase,
  type Product,
  type ProductChanges,
  type Profile,
  type ProfileChanges,
  type Purchase,
  type PurchaseChanges,
  type Tag,
} from '../db/records';
import { toGtin14 } from '../lib/gtin';
import { normalizeLine } from '../lib/text';
import type { AccountScope } from './accountScope';
import { getTimestamp } from './clock';
import { CollectionError } from './CollectionError';
import {
  findProductByGtin14,
  findTagByName,
  selectProduct,
  selectTag,
} from './collectionSelectors';
import { getPayload, type RecordWriter } from './recordWriter';
import type { Replica } from './replica';

/**
 * Each action resolves after its storage write, and rejects when that write fails or with a
 * `CollectionError`. An update writes only the fields that differ, and ignores undefined ones.
 * Deleting a record that is already deleted does nothing.
 */
export interface CollectionActions {
  createProduct(fields: NewProduct): Promise<Product>;
  updateProduct(productId: string, changes: ProductChanges): Promise<Product>;
  deleteProduct(productId: string): Promise<void>;
  /** Resolves to the existing tag when one has the same name key. */
  createTag(name: string): Promise<Tag>;
  renameTag(tagId: string, name: string): Promise<Tag>;
  deleteTag(tagId: string): Promise<void>;
  createPurchase(fields: NewPurchase): Promise<Purchase>;
  updatePurchase(purchaseId: string, changes: PurchaseChanges): Promise<Purchase>;
  deletePurchase(purchaseId: string): Promise<void>;
  /** Undoes a deletion. A tombstone keeps no content, so the caller passes the deleted value. */
  restorePurchase(purchase: Purchase): Promise<Purchase>;
  updateProfile(changes: ProfileChanges): Promise<Profile>;
}

export function createCollectionActions(
  scope: AccountScope,
  replica: Replica,
  writer: RecordWriter,
): CollectionActions {
  const { getState } = replica.collection;

  function defineAction<Args extends unknown[], Result>(
    action: (...args: Args) => Promise<Result>,
  ): (...args: Args) => Promise<Result> {
    return (...args) =>
      scope.writeQueue.enqueue(() => {
        // An edit during a pull must start from the pages that are already stored.
        replica.publishRecords();
        return action(...args);
      });
  }

  function createMetadata(): Pick<Tag, 'id' | 'ownerId' | 'createdAt' | 'updatedAt'> {
    const createdAt = getTimestamp(scope.clock);
    return { id: generateUuid(), ownerId: scope.userId, createdAt, updatedAt: createdAt };
  }

  function createRecord<E extends Entity>(
    entity: E,
    record: LiveRecord<E>,
  ): Promise<LiveRecord<E>> {
    const filledFields = Object.entries(getPayload(record))
      .filter(([, value]) => value !== null && !isEqual(value, []))
      .map(([field]) => field);
    return writer.saveRecord(entity, record, filledFields);
  }

  async function updateRecord<E extends Entity>(
    entity: E,
    record: LiveRecord<E>,
    changes: Record<string, unknown>,
  ): Promise<LiveRecord<E>> {
    const payload = getPayload(record);
    const differences = omitBy(
      changes,
      (value, field) => value === undefined || isEqual(value, payload[field]),
    );
    const changedFields = Object.keys(differences);
    if (changedFields.length === 0) return record;
    return writer.saveRecord(entity, { ...record, ...differences }, changedFields);
  }

  function getProduct(productId: string): Product {
    return selectProduct(getState(), productId) ?? throwNotFound('product', productId);
  }

  function findPurchase(purchaseId: string): Purchase | undefined {
    const purchase = replica.getRecord('purchase', purchaseId);
    return isLive(purchase) ? purchase : undefined;
  }

  function assertBarcodeIsFree(barcode: string | null | undefined, productId?: string): void {
    const owner = barcode ? findProductByGtin14(getState(), toGtin14(barcode)) : undefined;
    if (owner && owner.id !== productId) {
      throw new CollectionError('barcodeTaken', `Product ${owner.id} has barcode ${barcode}.`);
    }
  }

  async function deleteIfLive(entity: Entity, record: LiveRecord | undefined): Promise<void> {
    if (record) await writer.deleteRecord({ entity, id: record.id });
  }

  return {
    createProduct: defineAction(async (fields) => {
      assertBarcodeIsFree(fields.barcode);
      const { name, rating, ...optionalFields } = fields;
      return createRecord('product', {
        ...EMPTY_PRODUCT_FIELDS,
        ...omitBy(optionalFields, isUndefined),
        name,
        rating,
        ...createMetadata(),
      });
    }),
    updateProduct: defineAction(async (productId, changes) => {
      const product = getProduct(productId);
      if (changes.barcode !== product.barcode) assertBarcodeIsFree(changes.barcode, product.id);
      return updateRecord('product', product, changes);
    }),
    deleteProduct: defineAction((productId) =>
      deleteIfLive('product', selectProduct(getState(), productId)),
    ),

    createTag: defineAction(async (text) => {
      const name = normalizeLine(text);
      return findTagByName(getState(), name) ?? createRecord('tag', { name, ...createMetadata() });
    }),
    renameTag: defineAction(async (tagId, text) => {
      const name = normalizeLine(text);
      const tag = selectTag(getState(), tagId) ?? throwNotFound('tag', tagId);
      const owner = findTagByName(getState(), name);
      if (owner && owner.id !== tag.id) {
        throw new CollectionError('tagNameTaken', `Tag ${owner.id} has the same name key.`);
      }
      return updateRecord('tag', tag, { name });
    }),
    deleteTag: defineAction((tagId) => deleteIfLive('tag', selectTag(getState(), tagId))),

    createPurchase: defineAction(async (fields) =>
      createRecord('purchase', {
        ...fields,
        productId: getProduct(fields.productId).id,
        quantityLabel: fields.quantityLabel ?? null,
        ...createMetadata(),
      }),
    ),
    updatePurchase: defineAction(async (purchaseId, changes) => {
      const purchase = findPurchase(purchaseId) ?? throwNotFound('purchase', purchaseId);
      const product = getProduct(purchase.productId);
      return updateRecord('purchase', { ...purchase, productId: product.id }, changes);
    }),
    deletePurchase: defineAction((purchaseId) =>
      deleteIfLive('purchase', findPurchase(purchaseId)),
    ),
    restorePurchase: defineAction(async (purchase) => {
      const productId = getProduct(purchase.productId).id;
      return (
        findPurchase(purchase.id) ?? writer.saveRecord('purchase', { ...purchase, productId }, [])
      );
    }),

    updateProfile: defineAction((changes) => updateRecord('profile', getState().profile, changes)),
  };
}

function throwNotFound(entity: Entity, id: string): never {
  throw new CollectionError('notFound', `No live ${entity} has id ${id}.`);
}
