/** Loads small photos in batches into a file cache, which evicts the least recently requested. */
import { create } from 'zustand';

import { listThumbnails } from '../api/generated';
import { MAX_PAGE_SIZE } from '../config/limits';
import type { ThumbnailFiles } from '../native/images';
import { reportRequestError } from './connectivity';

/** About 15 MB. */
export const MAX_THUMBNAIL_COUNT = 5_000;
/** The components that mount in one frame share a request. */
const BATCH_DELAY_MS = 16;

type ThumbnailCache = {
  /** File names by photo key, the least recently requested first. */
  fileNames: Promise<Map<string, string>>;
  queuedKeys: Set<string>;
  loadingKeys: Set<string>;
};

/** By photo key: null after a request that failed or did not return the photo. */
export const useThumbnailUris = create<
  Record<string, string | null | undefined>
>(() => ({}));

let currentCache: ThumbnailCache | undefined;

async function readFileNames(files: ThumbnailFiles) {
  const names = await files.listFiles().catch(() => []);
  return new Map(names.map(name => [name.split('.')[0]!, name]));
}

function publishUris(
  keys: string[],
  fileNames: Map<string, string>,
  files: ThumbnailFiles,
): void {
  const uris = keys.map(key => {
    const name = fileNames.get(key);
    return [key, name ? files.getUri(name) : null];
  });
  useThumbnailUris.setState(Object.fromEntries(uris));
}

function evictFiles(fileNames: Map<string, string>, files: ThumbnailFiles) {
  for (const [key, name] of fileNames) {
    if (fileNames.size <= MAX_THUMBNAIL_COUNT) {
      return;
    }
    fileNames.delete(key);
    useThumbnailUris.setState({ [key]: undefined });
    files.deleteFile(name);
  }
}

async function downloadThumbnails(
  cache: ThumbnailCache,
  keys: string[],
  files: ThumbnailFiles,
): Promise<void> {
  const fileNames = await cache.fileNames;
  const { data } = await listThumbnails({ query: { key: keys } });
  if (cache === currentCache) {
    await Promise.all(
      data.map(async ({ key, format, content }) => {
        await files.writeFile(`${key}.${format}`, content);
        fileNames.set(key, `${key}.${format}`);
      }),
    );
    evictFiles(fileNames, files);
  }
}

async function loadQueuedKeys(cache: ThumbnailCache, files: ThumbnailFiles) {
  const fileNames = await cache.fileNames;
  const keys = [...cache.queuedKeys].filter(key => !cache.loadingKeys.has(key));
  cache.queuedKeys.clear();
  const cachedKeys = keys.filter(key => fileNames.has(key));
  const missingKeys = keys.filter(key => !fileNames.has(key));
  for (const key of cachedKeys) {
    const name = fileNames.get(key)!;
    fileNames.delete(key);
    fileNames.set(key, name);
  }
  missingKeys.forEach(key => cache.loadingKeys.add(key));
  publishUris(cachedKeys, fileNames, files);

  while (missingKeys.length > 0 && cache === currentCache) {
    const batch = missingKeys.splice(0, MAX_PAGE_SIZE);
    await downloadThumbnails(cache, batch, files).catch(reportRequestError);
    batch.forEach(key => cache.loadingKeys.delete(key));
    publishUris(batch, fileNames, files);
  }
}

/** The results appear in `useThumbnailUris`. */
export function requestThumbnails(keys: string[], files: ThumbnailFiles): void {
  const cache = (currentCache ??= {
    fileNames: readFileNames(files),
    queuedKeys: new Set(),
    loadingKeys: new Set(),
  });
  if (cache.queuedKeys.size === 0) {
    setTimeout(() => loadQueuedKeys(cache, files), BATCH_DELAY_MS);
  }
  keys.forEach(key => cache.queuedKeys.add(key));
}

/** A response that is still in flight writes no file afterwards. */
export function resetThumbnails(): void {
  currentCache = undefined;
  useThumbnailUris.setState({}, true);
}
