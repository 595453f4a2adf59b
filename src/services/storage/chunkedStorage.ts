import range from 'lodash/range';
import type { KeyValueStorage } from './keyValueStorage';

type StorageKey = 'domains' | 'settings' | 'status' | 'reminders';

interface StoredValue {
  text: string;
  /** False if a chunk is missing; `text` then holds the remaining chunks. */
  isComplete: boolean;
}

interface WriteResult {
  /** True if chunks of a previous value may remain. The next write of its key removes them. */
  hasCleanupFailed: boolean;
}

export interface ChunkedStorage {
  read(key: StorageKey): Promise<StoredValue | null>;
  /** Atomic across all `values`. */
  write(values: Partial<Record<StorageKey, string>>): Promise<WriteResult>;
}

// Android writes a value over 1–2 MB but cannot read it back. A UTF-16 code unit
// takes at most 3 bytes of UTF-8, so a chunk stays under 500 KB.
const MAX_CHUNK_LENGTH = 160_000;
// "chunks:<chunk count>:<text length>". Not JSON, so no plain value matches it.
const MANIFEST = /^chunks:(\d+):(\d+)$/;
const HIGH_SURROGATE = /[\ud800-\udbff]/;

const getChunkPrefix = (key: string): string => `${key}.chunk.`;

const splitText = (text: string): string[] => {
  const chunks: string[] = [];
  let start = 0;
  while (start < text.length) {
    const limit = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair does not survive the conversion to UTF-8.
    const end = HIGH_SURROGATE.test(text.charAt(limit - 1)) ? limit - 1 : limit;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
};

const createEntries = (key: string, text: string): Record<string, string> => {
  if (text.length <= MAX_CHUNK_LENGTH) {
    return { [key]: text };
  }
  const chunks = splitText(text);
  return {
    [key]: `chunks:${chunks.length}:${text.length}`,
    ...Object.fromEntries(
      chunks.map((chunk, index) => [getChunkPrefix(key) + index, chunk]),
    ),
  };
};

export const createChunkedStorage = (
  backend: KeyValueStorage,
): ChunkedStorage => {
  const removeUnusedChunks = async (
    keys: string[],
    entries: Record<string, string>,
  ): Promise<void> => {
    const prefixes = keys.map(getChunkPrefix);
    const unusedKeys = (await backend.getAllKeys()).filter(
      key =>
        !(key in entries) && prefixes.some(prefix => key.startsWith(prefix)),
    );
    if (unusedKeys.length > 0) {
      await backend.removeMany(unusedKeys);
    }
  };

  return {
    async read(key) {
      const value = await backend.getItem(key);
      if (value === null) {
        return null;
      }
      const manifest = MANIFEST.exec(value);
      if (!manifest) {
        return { text: value, isComplete: true };
      }
      const [, chunkCount, textLength] = manifest.map(Number);
      const chunks = await Promise.all(
        range(chunkCount).map(index =>
          backend.getItem(getChunkPrefix(key) + index),
        ),
      );
      const text = chunks.join('');
      return { text, isComplete: text.length === textLength };
    },

    async write(values) {
      const entries: Record<string, string> = {};
      for (const [key, text] of Object.entries(values)) {
        Object.assign(entries, createEntries(key, text));
      }
      await backend.setMany(entries);
      try {
        await removeUnusedChunks(Object.keys(values), entries);
        return { hasCleanupFailed: false };
      } catch {
        // The write is committed, so it must not reject.
        return { hasCleanupFailed: true };
      }
    },
  };
};
