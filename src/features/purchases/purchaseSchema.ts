import type { TFunction } from 'i18next';
import { z } from 'zod';

import { MAX_LENGTHS } from '../shared/fieldLimits';
import { buildTextSchema } from '../shared/textSchemas';
import { parsePrice } from './parsePrice';

export interface PurchaseFormValues {
  price: string;
  currency: string;
  store: string;
  date: string;
  quantityLabel: string;
}

export type PurchaseFormOutput = Omit<PurchaseFormValues, 'quantityLabel'> & {
  quantityLabel: string | null;
};

type PurchaseSchema = z.ZodObject<{
  [Name in keyof PurchaseFormValues]: z.ZodType<PurchaseFormOutput[Name], string>;
}>;

export function buildPurchaseSchema(t: TFunction): PurchaseSchema {
  return z.object({
    price: z.string().transform((text, context) => {
      const result = parsePrice(text);
      if ('price' in result) return result.price;
      context.addIssue({ code: 'custom', message: t(`purchases.priceErrors.${result.error}`) });
      return z.NEVER;
    }),
    currency: z.string(),
    store: buildTextSchema(t, MAX_LENGTHS.purchase.store).min(1, t('purchases.storeRequired')),
    date: z.string(),
    quantityLabel: buildTextSchema(t, MAX_LENGTHS.purchase.quantityLabel).transform(
      (label) => label || null,
    ),
  });
}
