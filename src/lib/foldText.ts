import { deburr } from 'es-toolkit';

const NON_ASCII_RUNS = /[\u0080-\uffff]+/g;

/** Removes case, accents and ligatures, so that "Crème" becomes "creme" and "Spieß" "spiess". */
export function foldText(text: string): string {
  // deburr loops over its input in JavaScript, so it gets only the characters that can change.
  return text.toLowerCase().replace(NON_ASCII_RUNS, deburr);
}
