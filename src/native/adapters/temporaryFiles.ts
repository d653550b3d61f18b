import { Dirs, FileSystem } from 'react-native-file-access';
import { v4 as createUuid } from 'uuid';

/** Holds every capture, picked photo and download, so that one deletion covers them all. */
export const TEMPORARY_DIRECTORY = `${Dirs.CacheDir}/temporary`;

export function convertUriToPath(uri: string): string {
  return uri.replace(/^file:\/\//, '');
}

export async function createDirectory(path: string): Promise<void> {
  if (!(await FileSystem.exists(path))) {
    await FileSystem.mkdir(path);
  }
}

export async function deletePath(path: string): Promise<void> {
  if (await FileSystem.exists(path)) {
    await FileSystem.unlink(path);
  }
}

/** Moves a photo out of a library's own directory, which nothing clears. Returns its new URI. */
export async function moveToTemporaryDirectory(uri: string): Promise<string> {
  const path = `${TEMPORARY_DIRECTORY}/${createUuid()}.jpg`;
  await createDirectory(TEMPORARY_DIRECTORY);
  await FileSystem.mv(convertUriToPath(uri), path);
  return `file://${path}`;
}
