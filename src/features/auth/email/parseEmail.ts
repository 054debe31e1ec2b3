export type EmailResult =
  | { email: string }
  | { error: 'empty' | 'missingAt' | 'containsSpace' | 'containsComma' | 'incomplete' }
  | { error: 'invalidCharacter'; character: string };

const FORMAT_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
// The server accepts an international domain, but only ASCII before the "@".
const INVALID_LOCAL_CHARACTER = /[^\w.!#$%&'*+/=?^`{|}~-]/u;
const INVALID_DOMAIN_CHARACTER = /[^a-z\d.\u00c0-\ud7ff-]/u;

/** Removes what a paste or a phone's keyboard adds to an address. */
function normalizeEmail(text: string): string {
  const visibleText = text.normalize('NFKC').replace(FORMAT_CHARACTERS, '');
  const address = visibleText.match(/<(.+)>/)?.[1] ?? visibleText;
  return address
    .trim()
    .toLowerCase()
    .replace(/^mailto:/, '')
    .replace(/’/g, "'")
    .replace(/\s*([@.])\s*/g, '$1')
    .replace(/[.,;]$/, '');
}

export function parseEmail(text: string): EmailResult {
  const email = normalizeEmail(text);
  if (email === '') return { error: 'empty' };
  const atIndex = email.indexOf('@');
  if (atIndex === -1) return { error: 'missingAt' };
  if (/\s/.test(email)) return { error: 'containsSpace' };
  if (email.includes(',')) return { error: 'containsComma' };

  const localPart = email.slice(0, atIndex);
  const domain = email.slice(atIndex + 1);
  const match = localPart.match(INVALID_LOCAL_CHARACTER) ?? domain.match(INVALID_DOMAIN_CHARACTER);
  if (match) return { error: 'invalidCharacter', character: match[0] };

  const hasEmptySegment = email.split(/[@.]/).includes('');
  return hasEmptySegment || !domain.includes('.') ? { error: 'incomplete' } : { email };
}
