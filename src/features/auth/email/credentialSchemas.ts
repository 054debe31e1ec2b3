import type { TFunction } from 'i18next';
import { z } from 'zod';

import { countCharacters } from '../../../lib/text';
import { parseEmail } from './parseEmail';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export interface Credentials {
  email: string;
  password: string;
}

type CredentialsSchema = z.ZodObject<Record<keyof Credentials, z.ZodType<string, string>>>;

function buildEmailSchema(t: TFunction): z.ZodType<string, string> {
  return z.string().transform((text, context) => {
    const result = parseEmail(text);
    if ('email' in result) return result.email;
    const message =
      result.error === 'invalidCharacter'
        ? t('auth.emailErrors.invalidCharacter', { character: result.character })
        : t(`auth.emailErrors.${result.error}`);
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  });
}

/** A password is sent exactly as typed, white space included. */
function buildPasswordSchema(t: TFunction): z.ZodString {
  return z
    .string()
    .refine(
      (password) => countCharacters(password) <= MAX_PASSWORD_LENGTH,
      t('common.tooLong', { max: MAX_PASSWORD_LENGTH }),
    );
}

export function buildSignInSchema(t: TFunction): CredentialsSchema {
  return z.object({
    email: buildEmailSchema(t),
    password: buildPasswordSchema(t).min(1, t('auth.passwordRequired')),
  });
}

export function buildPasswordSetupSchema(t: TFunction): CredentialsSchema {
  return z.object({
    email: buildEmailSchema(t),
    password: buildPasswordSchema(t).refine(
      (password) => countCharacters(password) >= MIN_PASSWORD_LENGTH,
      t('auth.passwordTooShort', { min: MIN_PASSWORD_LENGTH }),
    ),
  });
}
