import { Buffer } from 'buffer';

import { CHUNK_LENGTH, createChunkedStorage } from './chunkedStorage';

const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;

/** Stores UTF-8 and refuses to read a large row, as SQLite on Android does. */
function createStorage() {
  const rows = new Map();
  const storage = createChunkedStorage({
    async getItem(key) {
      if (rows.get(key)?.length > CURSOR_WINDOW_BYTES) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return rows.get(key)?.toString() ?? null;
    },
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) =>
        rows.set(key, Buffer.from(value)),
      ),
    removeMany: async keys => keys.forEach(key => rows.delete(key)),
    getAllKeys: async () => [...rows.keys()],
  });
  return { rows, storage };
}

const LONG_VALUE = '界'.repeat(CHUNK_LENGTH * 2.5);

test.each([
  ['an empty value', ''],
  ['a value above the row limit', LONG_VALUE],
  ['a value of exactly one chunk', 'a'.repeat(CHUNK_LENGTH)],
  ['an emoji across a chunk boundary', `${'a'.repeat(CHUNK_LENGTH - 1)}🍕b`],
])('%s is read back whole', async (_name, value) => {
  const { storage } = createStorage();

  await storage.setItem('key', value);

  expect((await storage.getItem('key')) === value).toBe(true);
});

test('an unchunked value of version 0.1.0 is read whole', async () => {
  const { rows, storage } = createStorage();
  rows.set('key', Buffer.from('a'.repeat(CHUNK_LENGTH + 5)));

  expect(await storage.getItem('key')).toHaveLength(CHUNK_LENGTH + 5);
});

test('the last of several concurrent writes is stored', async () => {
  const { storage } = createStorage();

  storage.setItem('key', 'short');
  storage.setItem('key', LONG_VALUE);

  expect(await storage.getItem('key')).toHaveLength(LONG_VALUE.length);
});

test('a removal leaves no chunk, and keeps the other keys', async () => {
  const { rows, storage } = createStorage();
  await storage.setItem('key', LONG_VALUE);
  await storage.setItem('key2', 'other');

  await storage.removeItem('key');

  expect([...rows.keys()]).toEqual(['key2']);
  expect(await storage.getItem('key')).toBeNull();
});
