import dayjs from 'dayjs';
import { memoize } from 'es-toolkit';
import type { TFunction } from 'i18next';

import type { Product, Rating } from '../../db/records';
import type { Language } from '../../i18n/resources';
import { sortByName } from '../../lib/nameOrder';
import { selectPurchases, selectTags } from '../../store/collectionSelectors';
import type { CollectionState } from '../../store/collectionState';
import { sortNewestFirst } from '../purchases/purchaseHistory';
import { formatBarcode } from '../scanner/formatBarcode';
import { buildCsv, toDecimalCell, toTextCell } from './spreadsheetCsv';

const IDENTITY_COLUMNS = ['name', 'brand', 'barcode'] as const;
const PRODUCT_COLUMNS = ['rating', 'tags', 'notes', 'packageQuantity', 'createdAt'] as const;
const PURCHASE_COLUMNS = ['date', 'store', 'price', 'currency', 'quantityLabel'] as const;

/** One row for each product, ordered by name. */
export function buildProductsCsv(state: CollectionState, t: TFunction, language: Language): string {
  const header = [...IDENTITY_COLUMNS, ...PRODUCT_COLUMNS].map((column) =>
    t(`dataExport.columns.${column}`),
  );
  const getRatingLabel = memoize((rating: Rating) => t(`rating.label.${rating}`));
  const rows = sortByName(state.products.values()).map((product) => {
    const tagNames = selectTags(state, product.tagIds).map((tag) => tag.name);
    return [
      ...buildIdentityCells(product),
      getRatingLabel(product.rating),
      toTextCell(tagNames.join(', ')),
      toTextCell(product.notes),
      toTextCell(product.packageQuantity),
      dayjs(product.createdAt).format('YYYY-MM-DD'),
    ];
  });
  return buildCsv([header, ...rows], language);
}

/** One row for each purchase, ordered by product name and then from newest to oldest. */
export function buildPurchasesCsv(
  state: CollectionState,
  t: TFunction,
  language: Language,
): string {
  const header = [...IDENTITY_COLUMNS, ...PURCHASE_COLUMNS].map((column) =>
    t(`dataExport.columns.${column}`),
  );
  const rows = sortByName(state.products.values()).flatMap((product) => {
    const identityCells = buildIdentityCells(product);
    return sortNewestFirst(selectPurchases(state, product.id)).map((purchase) => [
      ...identityCells,
      purchase.date,
      toTextCell(purchase.store),
      toDecimalCell(purchase.price, language),
      purchase.currency,
      toTextCell(purchase.quantityLabel),
    ]);
  });
  return buildCsv([header, ...rows], language);
}

function buildIdentityCells({ name, brand, barcode }: Product): string[] {
  // The spaces of the printed form make a barcode text, which keeps all its digits.
  return [toTextCell(name), toTextCell(brand), barcode ? formatBarcode(barcode) : ''];
}
