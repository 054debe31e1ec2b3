/** The form in which two tag or store names are compared, so that "REWE" equals "Rewe ". */
export function toNameKey(name: string): string {
  return name.normalize('NFC').trim().toLowerCase();
}

/** Counts Unicode code points, as the server does. `String.length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Removes what a paste can bring in and PostgreSQL cannot store: NUL and lone surrogates. */
function removeUnstorableCharacters(text: string): string {
  return text.replace(/[\0\ud800-\udfff]/gu, '');
}

/** Normalises the input of a multi-line field. Line breaks are kept. */
export function normalizeText(text: string): string {
  // U+0085 is a line break that the server counts as white space and `trim` does not.
  return removeUnstorableCharacters(text).replaceAll('\u0085', '\n').normalize('NFC').trim();
}

/** Normalises the input of a single-line field. Each run of white space becomes one space. */
export function normalizeLine(text: string): string {
  return normalizeText(text).replace(/\s+/g, ' ');
}
