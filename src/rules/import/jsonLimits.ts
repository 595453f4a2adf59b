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

interface Container {
  isObject: boolean;
  itemCount: number;
}

const MAX_DEPTH = 32;
const DOMAIN_LIST_DEPTH = 2;
// Both leave a margin for unknown keys above the largest valid backup.
const MAX_CONTAINER_COUNT = MAX_DOMAIN_COUNT * 10;
const MAX_TOKEN_COUNT = MAX_DOMAIN_COUNT * (2 * MAX_TAG_COUNT + 60);

// An object's members up to the next bracket or the next string with an escape.
const FLAT_MEMBERS = /^[^"[\]{}]*(?:"[^"\\]*"[^"[\]{}]*)*/;
// Enough for a typical record, and too short to hold a value that is past a limit.
const MAX_FLAT_MEMBERS_LENGTH = 500;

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

const findFlatMembersEnd = (text: string, startIndex: number): number => {
  const excerpt = text.slice(startIndex, startIndex + MAX_FLAT_MEMBERS_LENGTH);
  return startIndex + (FLAT_MEMBERS.exec(excerpt)?.[0].length ?? 0);
};

/**
 * Bounds the memory that `JSON.parse` will allocate for `text`: 40 MB of "{},"
 * would become 13 million objects. Does not check the syntax.
 */
export const checkJsonLimits = (text: string): RefusedImport | null => {
  const tokenPattern = /["[\]{},]/g;
  const openContainers: Container[] = [];
  let containerCount = 0;
  let tokenCount = 0;

  while (tokenPattern.test(text)) {
    const index = tokenPattern.lastIndex - 1;
    const token = text[index];
    if (token === '"') {
      const endIndex = findStringEnd(text, index);
      if (endIndex - index - 1 > MAX_VALUE_LENGTH) {
        return VALUE_LENGTH_REFUSAL;
      }
      tokenPattern.lastIndex = endIndex + 1;
    } else if (token === '[' || token === '{') {
      openContainers.push({ isObject: token === '{', itemCount: 1 });
      containerCount++;
    } else if (token === ']' || token === '}') {
      openContainers.pop();
    }

    const depth = openContainers.length;
    if (depth === 0) {
      return null;
    }
    if (depth > MAX_DEPTH) {
      return DEPTH_REFUSAL;
    }
    if (
      ++tokenCount > MAX_TOKEN_COUNT ||
      containerCount > MAX_CONTAINER_COUNT
    ) {
      return VALUE_COUNT_REFUSAL;
    }
    const container = openContainers[depth - 1];
    if (token === ',' && ++container.itemCount > MAX_DOMAIN_COUNT) {
      return depth === DOMAIN_LIST_DEPTH
        ? DOMAIN_COUNT_REFUSAL
        : VALUE_COUNT_REFUSAL;
    }
    // One match for a run of members is several times faster than one for each token.
    if (container.isObject && token !== '"' && token !== ',') {
      tokenPattern.lastIndex = findFlatMembersEnd(text, index + 1);
    }
  }
  return null;
};
