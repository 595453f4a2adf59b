import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { createChunkedStorage } from './chunkedStorage';

const CHUNK_LENGTH = 160_000;
const LARGE_TEXT = '語'.repeat(1_000_000);

let backend;
let storage;

beforeEach(() => {
  backend = createFakeStorage();
  storage = createChunkedStorage(backend);
});

test('reads null for a key that was never written', async () => {
  expect(await storage.read('domains')).toBeNull();
});

test('stores a small value unchanged under its key', async () => {
  await storage.write({ domains: '[]' });

  expect([...backend.values]).toEqual([['domains', '[]']]);
});

test.each([CHUNK_LENGTH, CHUNK_LENGTH + 1, 12 * CHUNK_LENGTH])(
  'reads back %i characters',
  async length => {
    const text = ''.padEnd(length, 'abcdefg');
    await storage.write({ domains: text });

    expect(await storage.read('domains')).toEqual({ text, isComplete: true });
  },
);

test('keeps every stored value under 500 KB of UTF-8', async () => {
  await storage.write({ domains: LARGE_TEXT });

  const byteCounts = [...backend.values.values()].map(value =>
    Buffer.byteLength(value),
  );
  expect(Math.max(...byteCounts)).toBeLessThan(500_000);
});

test.each(['', 'a'])(
  'splits no surrogate pair after the prefix %p',
  async prefix => {
    const text = prefix + '😀'.repeat(CHUNK_LENGTH);
    await storage.write({ domains: text });
    // The native store encodes each value as UTF-8, which destroys half a pair.
    backend.values.forEach((value, key) =>
      backend.values.set(key, Buffer.from(value).toString()),
    );

    expect((await storage.read('domains')).text).toBe(text);
  },
);

describe('with a chunked value stored', () => {
  beforeEach(() => storage.write({ domains: LARGE_TEXT }));

  test.each([
    [2, ['domains']],
    [CHUNK_LENGTH + 1, ['domains', 'domains.chunk.0', 'domains.chunk.1']],
  ])(
    'removes unused chunks when it shrinks to %i characters',
    async (length, expectedKeys) => {
      await storage.write({ domains: 'a'.repeat(length) });

      expect(await backend.getAllKeys()).toEqual(expectedKeys);
    },
  );

  test('keeps its chunks when another key is written', async () => {
    await storage.write({ settings: '{}' });

    expect((await storage.read('domains')).text).toBe(LARGE_TEXT);
  });

  test('reports a missing chunk and returns the remaining text', async () => {
    backend.values.delete('domains.chunk.1');

    expect(await storage.read('domains')).toEqual({
      text: LARGE_TEXT.slice(CHUNK_LENGTH),
      isComplete: false,
    });
  });

  test('changes no key when a write fails', async () => {
    const previousValues = new Map(backend.values);
    backend.faults.failNext('setMany');

    await expect(
      storage.write({ domains: '[]', status: '[]' }),
    ).rejects.toThrow('setMany');
    expect(backend.values).toEqual(previousValues);
  });

  test.each(['getAllKeys', 'removeMany'])(
    'commits a write whose cleanup fails in %s',
    async operation => {
      backend.faults.failNext(operation);
      await storage.write({ domains: '[]' });

      expect((await storage.read('domains')).text).toBe('[]');
    },
  );

  test('repeats a failed cleanup at the next write', async () => {
    backend.faults.failNext('removeMany');
    await storage.write({ domains: '[]' });
    await storage.write({ domains: '[]' });

    expect(await backend.getAllKeys()).toEqual(['domains']);
  });
});
