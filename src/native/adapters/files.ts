import { Dirs, FileSystem } from 'react-native-file-access';

import type { FileStore } from '../files';
import {
  convertUriToPath,
  createDirectory,
  deletePath,
  TEMPORARY_DIRECTORY,
} from './temporaryFiles';

const UPLOAD_DIRECTORY = `${Dirs.DocumentDir}/uploads`;

export const nativeFiles: FileStore = {
  async storeFile(temporaryUri, name) {
    await createDirectory(UPLOAD_DIRECTORY);
    await FileSystem.mv(
      convertUriToPath(temporaryUri),
      `${UPLOAD_DIRECTORY}/${name}`,
    );
  },
  getUri: name => `file://${UPLOAD_DIRECTORY}/${name}`,
  hasFile: name => FileSystem.exists(`${UPLOAD_DIRECTORY}/${name}`),
  deleteFile: name => deletePath(`${UPLOAD_DIRECTORY}/${name}`),
  deleteTemporaryFile: uri => deletePath(convertUriToPath(uri)),
  async deleteAllFiles() {
    await Promise.all([
      deletePath(UPLOAD_DIRECTORY),
      deletePath(TEMPORARY_DIRECTORY),
    ]);
  },
  // React Native's FormData streams this object's file. The server reads the format from the bytes.
  createUploadPart: async uri =>
    ({ uri, name: 'photo.jpg', type: 'image/jpeg' }) as unknown as Blob,
  async downloadFile(url, headers, name) {
    const path = `${TEMPORARY_DIRECTORY}/${name}`;
    await createDirectory(TEMPORARY_DIRECTORY);
    await deletePath(path);
    const { status } = await FileSystem.fetch(url, { headers, path });
    return { uri: `file://${path}`, status };
  },
};
