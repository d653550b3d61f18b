import { useEffect } from 'react';

import { requestThumbnails, useThumbnailUris } from '../data/thumbnails';
import { useNative } from '../native/NativeCapabilities';
import { useIsOnline } from './useIsOnline';

/** Undefined while it loads or without `photoKey`, and null if it did not load. A reconnect retries. */
export function useThumbnailUri(photoKey: string | null) {
  const { thumbnails } = useNative().images;
  const isOnline = useIsOnline();
  useEffect(() => {
    if (photoKey) {
      requestThumbnails([photoKey], thumbnails);
    }
  }, [photoKey, thumbnails, isOnline]);
  return useThumbnailUris(uris => (photoKey ? uris[photoKey] : undefined));
}
