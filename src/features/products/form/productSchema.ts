import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Product, Rating } from '../../../db/records';
import { normalizeText } from '../../../lib/text';
import { RATINGS } from '../../rating/ratings';
import { parseBarcode } from '../../scanner/parseBarcode';
import { MAX_LENGTHS, MAX_TAGS_PER_PRODUCT } from '../../shared/fieldLimits';
import { buildTextSchema } from '../../shared/textSchemas';
import type { TagOption } from './tags/tagOptions';

export interface ProductFormValues extends Pick<Product, 'imageKey' | 'imageUrlRemote'> {
  /** Stays empty when the barcode was scanned or is saved already. */
  typedBarcode: string;
  name: string;
  brand: string;
  rating: Rating | null;
  tags: TagOption[];
  notes: string;
}

export type ProductFormOutput = Omit<ProductFormValues, 'brand' | 'rating' | 'notes'> &
  Pick<Product, 'brand' | 'rating' | 'notes'>;

export const EMPTY_FORM_VALUES: ProductFormValues = {
  imageKey: null,
  imageUrlRemote: null,
  typedBarcode: '',
  name: '',
  brand: '',
  rating: null,
  tags: [],
  notes: '',
};

export function buildProductSchema(t: TFunction): z.ZodType<ProductFormOutput, ProductFormValues> {
  const maxLengths = MAX_LENGTHS.product;

  return z.object({
    imageKey: z.string().nullable(),
    imageUrlRemote: z.string().nullable(),
    typedBarcode: z.string().superRefine((text, context) => {
      const result = parseBarcode(text);
      if ('error' in result && result.error !== 'empty') {
        context.addIssue({ code: 'custom', message: t(`scanner.errors.${result.error}`) });
      }
    }),
    name: buildTextSchema(t, maxLengths.name).min(1, t('productForm.nameRequired')),
    brand: buildTextSchema(t, maxLengths.brand).transform((brand) => brand || null),
    rating: z.enum(RATINGS, t('productForm.ratingRequired')),
    tags: z
      .array(z.object({ id: z.string().optional(), name: z.string() }))
      .max(MAX_TAGS_PER_PRODUCT, t('productForm.tags.tooMany', { max: MAX_TAGS_PER_PRODUCT })),
    notes: buildTextSchema(t, maxLengths.notes, normalizeText).transform((notes) => notes || null),
  });
}
