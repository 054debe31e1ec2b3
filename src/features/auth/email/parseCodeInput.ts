export const CODE_LENGTH = 6;

const WHOLE_CODE = /\b\d{3}[\s-]?\d{3}\b/;

/**
 * Returns the code after an edit has changed the field from `previousCode` to `text`. A pasted or
 * autofilled code replaces the digits typed before it.
 */
export function parseCodeInput(text: string, previousCode: string): string {
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const codeText = insertedText.match(WHOLE_CODE)?.[0] ?? text;
  return codeText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
