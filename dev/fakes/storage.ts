import type { DocumentPicker } from '../../src/native/documents';
import type { FileStore, PhotoLibrary } from '../../src/native/files';
import type { Keychain, KeyValueStorage } from '../../src/native/storage';

const KEYCHAIN_KEY = 'keychain';

function removeKeys(prefix: string): void {
  Object.keys(localStorage)
    .filter(key => key.startsWith(prefix))
    .forEach(key => localStorage.removeItem(key));
}

export const fakeKeychain: Keychain = {
  getSecret: async () => localStorage.getItem(KEYCHAIN_KEY),
  setSecret: async secret => localStorage.setItem(KEYCHAIN_KEY, secret),
  deleteSecret: async () => localStorage.removeItem(KEYCHAIN_KEY),
};

/** `localStorage` holds 5 million characters in all, so longer values than this go to the Cache API. */
const MAX_INLINE_LENGTH = 1_000_000;
const CACHE_NAME = 'storage';
const CACHED_MARKER = '<cached>';

const getCacheUrl = (key: string) => `/${encodeURIComponent(key)}`;

export const fakeStorage: KeyValueStorage = {
  async getItem(key) {
    const value = localStorage.getItem(`storage:${key}`);
    return value === CACHED_MARKER
      ? (await caches.match(getCacheUrl(key)))!.text()
      : value;
  },
  async setItem(key, value) {
    const isInline = value.length <= MAX_INLINE_LENGTH;
    if (!isInline) {
      const cache = await caches.open(CACHE_NAME);
      await cache.put(getCacheUrl(key), new Response(value));
    }
    localStorage.setItem(`storage:${key}`, isInline ? value : CACHED_MARKER);
  },
  removeItem: async key => localStorage.removeItem(`storage:${key}`),
  clear: async () => removeKeys('storage:'),
};

/** Stores the fake camera's data URIs. */
export const fakeFiles: FileStore = {
  storeFile: async (uri, name) => localStorage.setItem(`file:${name}`, uri),
  getUri: name => localStorage.getItem(`file:${name}`) ?? '',
  hasFile: async name => localStorage.getItem(`file:${name}`) !== null,
  deleteFile: async name => localStorage.removeItem(`file:${name}`),
  deleteTemporaryFile: async uri => URL.revokeObjectURL(uri),
  deleteAllFiles: async () => removeKeys('file:'),
  createUploadPart: async uri => (await fetch(uri)).blob(),
  async downloadFile(url, headers) {
    const response = await fetch(url, { headers });
    return {
      uri: URL.createObjectURL(await response.blob()),
      status: response.status,
    };
  },
};

function pickFiles(isMultiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    multiple: isMultiple,
  });
  return new Promise(resolve => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function pickFile(): Promise<string | null> {
  const [file] = await pickFiles(false);
  return file ? URL.createObjectURL(file) : null;
}

export const fakeDocuments: DocumentPicker = {
  pickDocuments: async maxSizeBytes =>
    (await pickFiles(true)).map(file => ({
      name: file.name,
      uri: file.size > maxSizeBytes ? null : URL.createObjectURL(file),
    })),
};

export const fakePhotoLibrary: PhotoLibrary = {
  pickOriginal: pickFile,
  pickAvatar: pickFile,
};
