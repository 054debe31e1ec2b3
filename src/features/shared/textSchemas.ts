import type { TFunction } from 'i18next';
import { z } from 'zod';

import { countCharacters, normalizeLine } from '../../lib/text';

/** Normalises a field's text, and limits it to `max` characters as the server counts them. */
export function buildTextSchema(
  t: TFunction,
  max: number,
  normalize: (text: string) => string = normalizeLine,
): z.ZodString {
  return z
    .string()
    .overwrite(normalize)
    .refine((text) => countCharacters(text) <= max, t('common.tooLong', { max }));
}
