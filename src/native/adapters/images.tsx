import FastImage from '@d11/react-native-fast-image';
import { StyleSheet } from 'react-native';

import type { RemoteImageProps, RemoteImages } from '../images';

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
  async clearCache() {
    await Promise.all([
      FastImage.clearMemoryCache(),
      FastImage.clearDiskCache(),
    ]);
  },
};
