import FastImage from '@d11/react-native-fast-image';
import { StyleSheet } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';

import type { RemoteImageProps, RemoteImages, ThumbnailFiles } from '../images';
import { createDirectory, deletePath } from './temporaryFiles';

const THUMBNAIL_DIRECTORY = `${Dirs.CacheDir}/thumbnails`;

const getThumbnailPath = (name: string) => `${THUMBNAIL_DIRECTORY}/${name}`;

const thumbnails: ThumbnailFiles = {
  async listFiles() {
    await createDirectory(THUMBNAIL_DIRECTORY);
    return (await FileSystem.statDir(THUMBNAIL_DIRECTORY))
      .sort((first, second) => first.lastModified - second.lastModified)
      .map(file => file.filename);
  },
  writeFile: (name, base64) =>
    FileSystem.writeFile(getThumbnailPath(name), base64, 'base64'),
  deleteFile: name => deletePath(getThumbnailPath(name)),
  getUri: name => `file://${getThumbnailPath(name)}`,
};

function CachedImage({
  uri,
  headers,
  resizeMode,
  onLoadEnd,
}: RemoteImageProps) {
  return (
    <FastImage
      source={{ uri, headers, cache: 'immutable' }}
      resizeMode={resizeMode}
      onLoadEnd={onLoadEnd}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const nativeImages: RemoteImages = {
  Image: CachedImage,
  thumbnails,
  async clearCache() {
    await Promise.all([
      FastImage.clearMemoryCache(),
      FastImage.clearDiskCache(),
      deletePath(THUMBNAIL_DIRECTORY),
    ]);
  },
};
