import type { KeyValueStorage } from '../../src/services/storage/keyValueStorage';
import { createFaults } from './faults';
import type { Faults } from './faults';

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
  faults: Faults<keyof KeyValueStorage>;
}

// Android writes a larger value without an error, then cannot read it.
const MAX_READABLE_BYTE_COUNT = 2 * 1024 * 1024;
const MAX_BYTES_PER_CODE_UNIT = 3;

const isReadable = (value: string): boolean =>
  value.length * MAX_BYTES_PER_CODE_UNIT <= MAX_READABLE_BYTE_COUNT ||
  new TextEncoder().encode(value).length <= MAX_READABLE_BYTE_COUNT;

/** `onChange` is awaited after each write, so that the preview can persist `values`. */
export const createFakeStorage = (
  values = new Map<string, string>(),
  onChange?: () => Promise<void>,
): FakeStorage => {
  const faults = createFaults<keyof KeyValueStorage>();
  return {
    values,
    faults,
    async getItem(key) {
      faults.throwIfFailing('getItem');
      const value = values.get(key) ?? null;
      if (value !== null && !isReadable(value)) {
        throw new Error(
          `The value of key "${key}" exceeds ${MAX_READABLE_BYTE_COUNT} bytes`,
        );
      }
      return value;
    },
    async getAllKeys() {
      faults.throwIfFailing('getAllKeys');
      return [...values.keys()];
    },
    async setMany(entries) {
      faults.throwIfFailing('setMany');
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
      await onChange?.();
    },
    async removeMany(keys) {
      faults.throwIfFailing('removeMany');
      keys.forEach(key => values.delete(key));
      await onChange?.();
    },
  };
};
