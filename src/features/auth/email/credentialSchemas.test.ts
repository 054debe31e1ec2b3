import { createI18n } from '../../../i18n/createI18n';
import { buildPasswordSetupSchema } from './credentialSchemas';

const passwordSchema = buildPasswordSetupSchema(createI18n('en').t).shape.password;

function getErrorMessage(password) {
  return passwordSchema.safeParse(password).error?.issues[0].message;
}

it('keeps the white space in a password', () => {
  expect(passwordSchema.parse(' two words ')).toBe(' two words ');
});

it.each([8, 128])('accepts a new password of %i code points', (length) => {
  expect(getErrorMessage('🔑'.repeat(length))).toBeUndefined();
});

it.each([
  [7, 'Use at least 8 characters.'],
  [129, 'Use at most 128 characters.'],
])('rejects a new password of %i code points', (length, expectedMessage) => {
  expect(getErrorMessage('🔑'.repeat(length))).toBe(expectedMessage);
});
