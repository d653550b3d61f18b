import type { AsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../storage';

/**
 * Android writes a row of any size, but cannot read one that exceeds its 2 MiB `CursorWindow`. A
 * UTF-16 code unit takes at most 3 bytes.
 */
export const CHUNK_LENGTH = 500_000;

const getChunkKey = (key: string, index: number) =>
  index === 0 ? key : `${key}#${index}`;

/** The last chunk, which may be empty, is the only one shorter than `CHUNK_LENGTH`. */
function splitValue(value: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (value.length - start >= CHUNK_LENGTH) {
    const splitsPair = value.codePointAt(start + CHUNK_LENGTH - 1)! > 0xffff;
    const end = start + CHUNK_LENGTH + Number(splitsPair);
    chunks.push(value.slice(start, end));
    start = end;
  }
  return [...chunks, value.slice(start)];
}

/** Stores a long value as several rows, which one `setMany` writes together. */
export function createChunkedStorage(storage: AsyncStorage): KeyValueStorage {
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** Operations take several calls, which must not interleave. */
  function queueOperation<Result>(operation: () => Promise<Result>) {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  }

  async function readChunks(key: string): Promise<string | null> {
    const chunks: string[] = [];
    for (;;) {
      const chunk = await storage.getItem(getChunkKey(key, chunks.length));
      if (chunk === null && chunks.length === 0) {
        return null;
      }
      chunks.push(chunk ?? '');
      if (!chunk || chunk.length < CHUNK_LENGTH) {
        return chunks.join('');
      }
    }
  }

  async function replaceChunks(key: string, chunks: string[]): Promise<void> {
    const rows = Object.fromEntries(
      chunks.map((chunk, index) => [getChunkKey(key, index), chunk]),
    );
    if (chunks.length > 0) {
      await storage.setMany(rows);
    }
    const staleKeys = (await storage.getAllKeys()).filter(
      other =>
        (other === key || other.startsWith(`${key}#`)) && !(other in rows),
    );
    if (staleKeys.length > 0) {
      await storage.removeMany(staleKeys);
    }
  }

  return {
    getItem: key => queueOperation(() => readChunks(key)),
    setItem: (key, value) =>
      queueOperation(() => replaceChunks(key, splitValue(value))),
    removeItem: key => queueOperation(() => replaceChunks(key, [])),
    clear: () => queueOperation(() => storage.clear()),
  };
}
