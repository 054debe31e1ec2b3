import { randomUUID } from 'node:crypto';

import { isEqual, omitBy, xor } from 'es-toolkit';

import type {
  Entity,
  ProductChanges,
  ProfileChanges,
  Purchase,
  PurchaseChanges,
} from '../../../src/db/records';
import { selectPurchase, selectTags } from '../../../src/store/collectionSelectors';
import type { TestDevice } from '../../testing/testDevice';
import type { EditCommand, EditKind } from './arbitraries';
import type { SavedEdit } from './editLog';

// Few values, some with equal keys, so that devices often create duplicates.
const BARCODES = [null, null, '737628064502', '0737628064502', '4012345100013', '4012345100020'];
const TAG_NAMES = ['Bio', 'bio', 'Süß', 'süß', 'kids'];
const RATINGS = ['green', 'yellow', 'red'] as const;
const LANGUAGES = ['system', 'de', 'en'] as const;
const CURRENCIES = ['EUR', 'CHF', 'USD'];

type EditResult = Promise<SavedEdit | undefined>;

function selectItem<T>(items: readonly T[], index: number): T | undefined {
  return items[index % items.length];
}

function describeUpdate(
  entity: Entity,
  record: { id: string },
  changes: Record<string, unknown>,
): SavedEdit | undefined {
  const fields = omitBy(changes, (value, field) => isEqual(value, Reflect.get(record, field)));
  return Object.keys(fields).length > 0 ? { entity, id: record.id, fields } : undefined;
}

/**
 * Performs `command` as a user would, on what the device shows. Resolves to undefined when that
 * changes nothing. `undoStack` holds the purchases that this device has deleted.
 */
export function performEdit(
  device: TestDevice,
  command: EditCommand,
  undoStack: Purchase[],
): EditResult {
  const { actions, collection } = device;
  const { kind, recordIndex, valueIndex } = command;
  const product = selectItem([...collection.products.values()], recordIndex);
  const purchase = selectItem([...collection.purchasesByProductId.values()].flat(), recordIndex);
  const tag = selectItem([...collection.tags.values()], recordIndex + valueIndex);
  const uniqueText = randomUUID();

  function selectValue<T>(values: readonly T[]): T {
    return selectItem(values, valueIndex) as T;
  }

  async function updateProduct(changes: ProductChanges): EditResult {
    if (!product) return;
    await actions.updateProduct(product.id, changes);
    return describeUpdate('product', product, changes);
  }

  async function updatePurchase(changes: PurchaseChanges): EditResult {
    if (!purchase) return;
    await actions.updatePurchase(purchase.id, changes);
    return describeUpdate('purchase', purchase, changes);
  }

  async function updateProfile(changes: ProfileChanges): EditResult {
    await actions.updateProfile(changes);
    return describeUpdate('profile', collection.profile, changes);
  }

  async function deleteRecord(
    entity: Entity,
    id: string | undefined,
    action: (id: string) => Promise<void>,
  ): EditResult {
    if (!id) return;
    await action(id);
    return { entity, id, fields: null };
  }

  const edits: Record<EditKind, () => EditResult> = {
    async createProduct() {
      const barcode = selectValue(BARCODES);
      const fields = {
        name: uniqueText,
        rating: selectValue(RATINGS),
        ...(barcode && { barcode }),
      };
      return { entity: 'product', id: (await actions.createProduct(fields)).id, fields };
    },
    renameProduct: () => updateProduct({ name: uniqueText }),
    rateProduct: () => updateProduct({ rating: selectValue(RATINGS) }),
    writeNotes: () => updateProduct({ notes: uniqueText }),
    clearNotes: () => updateProduct({ notes: null }),
    changeBarcode: () => updateProduct({ barcode: selectValue(BARCODES) }),
    async toggleTag() {
      if (!product || !tag) return;
      const shownTagIds = selectTags(collection, product.tagIds).map(({ id }) => id);
      return updateProduct({ tagIds: xor(shownTagIds, [tag.id]) });
    },
    deleteProduct: () => deleteRecord('product', product?.id, actions.deleteProduct),

    async createTag() {
      const { id, name } = await actions.createTag(selectValue(TAG_NAMES));
      return collection.tags.has(id) ? undefined : { entity: 'tag', id, fields: { name } };
    },
    async renameTag() {
      if (!tag) return;
      const { name } = await actions.renameTag(tag.id, selectValue(TAG_NAMES));
      return describeUpdate('tag', tag, { name });
    },
    deleteTag: () => deleteRecord('tag', tag?.id, actions.deleteTag),

    async createPurchase() {
      if (!product) return;
      const fields = {
        productId: product.id,
        store: uniqueText,
        price: '1.99',
        currency: 'EUR',
        date: '2026-03-01',
      };
      return { entity: 'purchase', id: (await actions.createPurchase(fields)).id, fields };
    },
    changeStore: () => updatePurchase({ store: uniqueText }),
    changeQuantity: () => updatePurchase({ quantityLabel: uniqueText }),
    async deletePurchase() {
      const edit = await deleteRecord('purchase', purchase?.id, actions.deletePurchase);
      if (purchase) undoStack.push(purchase);
      return edit;
    },
    async restorePurchase() {
      const deleted = undoStack.pop();
      if (!deleted || selectPurchase(collection, deleted.productId, deleted.id)) return;
      await actions.restorePurchase(deleted);
      return { entity: 'purchase', id: deleted.id, fields: {} };
    },

    changeLanguage: () => updateProfile({ language: selectValue(LANGUAGES) }),
    changeCurrency: () => updateProfile({ currency: selectValue(CURRENCIES) }),
  };
  return edits[kind]();
}
