import { isAscii } from '../../../utils/isAscii';

const DIACRITICS = /[\u0300-\u036f]/g;
// ASCII letters and digits, and other scripts without their punctuation and symbols.
const WORDS = /[a-z\d\u00df-\u1fff\u3040-\ud7af]+/g;

/** Folds letter case, diacritics, full-width forms and no-break spaces. */
export const normalizeText = (text: string): string =>
  (isAscii(text)
    ? text
    : text.normalize('NFKD').replace(DIACRITICS, '').normalize('NFC')
  ).toLowerCase();

/** The normalised words of `text`. */
export const splitWords = (text: string): string[] =>
  normalizeText(text).match(WORDS) ?? [];
