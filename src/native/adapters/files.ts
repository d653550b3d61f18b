import { Dirs, FileSystem } from 'react-native-file-access';

import type { FileStore } from '../files';

const UPLOAD_DIRECTORY = `${Dirs.DocumentDir}/uploads`;
const DOWNLOAD_DIRECTORY = `${Dirs.CacheDir}/downloads`;

async function createDirectory(path: string): Promise<void> {
  if (!(await FileSystem.exists(path))) {
    await FileSystem.mkdir(path);
  }
}

async function deletePath(path: string): Promise<void> {
  if (await FileSystem.exists(path)) {
    await FileSystem.unlink(path);
  }
}

export const nativeFiles: FileStore = {
  async storeFile(temporaryUri, name) {
    await createDirectory(UPLOAD_DIRECTORY);
    await FileSystem.mv(
      temporaryUri.replace(/^file:\/\//, ''),
      `${UPLOAD_DIRECTORY}/${name}`,
    );
  },
  getUri: name => `file://${UPLOAD_DIRECTORY}/${name}`,
  hasFile: name => FileSystem.exists(`${UPLOAD_DIRECTORY}/${name}`),
  deleteFile: name => deletePath(`${UPLOAD_DIRECTORY}/${name}`),
  async deleteAllFiles() {
    await Promise.all([
      deletePath(UPLOAD_DIRECTORY),
      deletePath(DOWNLOAD_DIRECTORY),
    ]);
  },
  // React Native's FormData streams this object's file. The server reads the format from the bytes.
  createUploadPart: async uri =>
    ({ uri, name: 'photo.jpg', type: 'image/jpeg' }) as unknown as Blob,
  async downloadFile(url, headers, name) {
    const path = `${DOWNLOAD_DIRECTORY}/${name}`;
    await createDirectory(DOWNLOAD_DIRECTORY);
    await deletePath(path);
    const { status } = await FileSystem.fetch(url, { headers, path });
    return { uri: `file://${path}`, status };
  },
};
