import mapValues from 'lodash/mapValues';
import type { ImportField } from '../../../types/import';
import { HEADER_TERMS } from './headerSynonyms';
import { splitWords } from './normalizeText';

export interface HeaderMatch {
  /** The header equals a synonym, contains one, or contains only a hint. */
  kind: 'exact' | 'partial' | 'hint';
  /** The index of the matching term; lower is better. */
  rank: number;
  /** The index of that term in the header key. */
  offset: number;
}

const MAX_HEADER_LENGTH = 100;
const DOMAIN_PREFIX = /^domain/;

const TERMS = mapValues(
  HEADER_TERMS,
  ({ synonyms, hints = '', exclusions = '' }) => ({
    synonyms: splitWords(synonyms),
    synonymsAndHints: splitWords(`${synonyms} ${hints}`),
    exclusions: splitWords(exclusions),
  }),
);

/** Gives "Expiry Date", "expiry_date" and "expiryDate" the same key. */
export const getHeaderKey = (header: string): string =>
  splitWords(header.slice(0, MAX_HEADER_LENGTH)).join('');

export const isExcludedHeader = (key: string, field: ImportField): boolean =>
  TERMS[field].exclusions.some(term => key.includes(term));

export const matchHeader = (
  key: string,
  field: ImportField,
): HeaderMatch | null => {
  const { synonyms, synonymsAndHints } = TERMS[field];
  const rank = synonymsAndHints.findIndex(term => key.includes(term));
  if (rank === -1 || isExcludedHeader(key, field)) {
    return null;
  }
  const offset = key.indexOf(synonymsAndHints[rank]);
  if (
    synonyms.includes(key) ||
    synonyms.includes(key.replace(DOMAIN_PREFIX, ''))
  ) {
    return { kind: 'exact', rank, offset };
  }
  return { kind: rank < synonyms.length ? 'partial' : 'hint', rank, offset };
};

export const isNameHeader = (header: string): boolean =>
  TERMS.name.synonyms.includes(getHeaderKey(header));
