import type { RefusedImport } from '../../types/import';
import { MAX_TAG_COUNT } from '../domainSchema';
import { MAX_DOMAIN_COUNT } from '../limits';
import {
  DOMAIN_COUNT_REFUSAL,
  MAX_VALUE_LENGTH,
  refuseAsTooLarge,
  refuseAsUnrecognised,
  VALUE_LENGTH_REFUSAL,
} from './refusals';

const MAX_DEPTH = 32;
const DOMAIN_LIST_DEPTH = 2;
// Both leave a margin for unknown keys above the largest valid backup.
const MAX_CONTAINER_COUNT = MAX_DOMAIN_COUNT * 10;
const MAX_TOKEN_COUNT = MAX_DOMAIN_COUNT * (2 * MAX_TAG_COUNT + 60);

const DEPTH_REFUSAL = refuseAsUnrecognised(
  'This file is nested too deeply to be a Dotkeep backup.',
);
const VALUE_COUNT_REFUSAL = refuseAsTooLarge(
  'This file has more values than a Dotkeep backup can hold.',
);

const isEscaped = (text: string, index: number): boolean => {
  let backslashCount = 0;
  while (text[index - backslashCount - 1] === '\\') {
    backslashCount++;
  }
  return backslashCount % 2 === 1;
};

/** Stops searching at the end of `text` or after `MAX_VALUE_LENGTH` characters. */
const findStringEnd = (text: string, startIndex: number): number => {
  const maxIndex = startIndex + MAX_VALUE_LENGTH + 1;
  let index = startIndex;
  do {
    index = text.indexOf('"', index + 1);
  } while (index !== -1 && index <= maxIndex && isEscaped(text, index));
  return index === -1 ? text.length : index;
};

/**
 * Bounds the memory that `JSON.parse` will allocate for `text`: 40 MB of "{},"
 * would become 13 million objects. Does not check the syntax.
 */
export const checkJsonLimits = (text: string): RefusedImport | null => {
  // Skips to the next bracket, comma or quote, passing a short key and value at once.
  const skipPattern = /[^"[\]{},]*(?:"[^"\\]{0,99}"[^"[\]{},]*){0,2}/y;
  // The number of items seen so far in the open container at each depth.
  const itemCounts = [1];
  let depth = 0;
  let containerCount = 0;
  let tokenCount = 0;

  while (depth >= 0 && skipPattern.test(text)) {
    if (
      ++tokenCount > MAX_TOKEN_COUNT ||
      containerCount > MAX_CONTAINER_COUNT
    ) {
      return VALUE_COUNT_REFUSAL;
    }
    const index = skipPattern.lastIndex++;
    const token = text[index];
    if (token === '"') {
      const endIndex = findStringEnd(text, index);
      if (endIndex - index - 1 > MAX_VALUE_LENGTH) {
        return VALUE_LENGTH_REFUSAL;
      }
      skipPattern.lastIndex = endIndex + 1;
    } else if (token === ',') {
      if (++itemCounts[depth] > MAX_DOMAIN_COUNT) {
        return depth === DOMAIN_LIST_DEPTH
          ? DOMAIN_COUNT_REFUSAL
          : VALUE_COUNT_REFUSAL;
      }
    } else if (token === '[' || token === '{') {
      if (++depth > MAX_DEPTH) {
        return DEPTH_REFUSAL;
      }
      containerCount++;
      itemCounts[depth] = 1;
    } else {
      depth--;
    }
  }
  return null;
};
