import { useEffect, useEffectEvent, useState, type CSSProperties } from 'react';

import type { RemoteImageProps, RemoteImages } from '../../src/native/images';

const CACHE_NAME = 'images';
const objectUrls = new Map<string, string>();

export const FILL_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

/** An `<img>` cannot send the bearer token. The Cache API keeps images for an offline restart. */
async function loadImage(
  uri: string,
  headers: Record<string, string>,
): Promise<string | undefined> {
  const cache = await caches.open(CACHE_NAME);
  const response =
    (await cache.match(uri)) ??
    (await fetch(uri, { headers, cache: 'no-store' }));
  if (response.ok && !objectUrls.has(uri)) {
    await cache.put(uri, response.clone());
    objectUrls.set(uri, URL.createObjectURL(await response.blob()));
  }
  return objectUrls.get(uri);
}

function FakeImage({ uri, headers, resizeMode, onLoadEnd }: RemoteImageProps) {
  const [settledUri, setSettledUri] = useState<string>();
  const reportLoadEnd = useEffectEvent(() => onLoadEnd?.());

  useEffect(() => {
    loadImage(uri, headers)
      .catch(() => undefined)
      .then(() => {
        setSettledUri(uri);
        reportLoadEnd();
      });
  }, [uri, headers]);

  const source = objectUrls.get(uri);
  if (!source) {
    return <span data-loading={settledUri !== uri} />;
  }
  return (
    <img
      alt=""
      src={source}
      draggable={false}
      style={{ ...FILL_STYLE, objectFit: resizeMode }}
    />
  );
}

export const fakeImages: RemoteImages = {
  Image: FakeImage,
  async clearCache() {
    objectUrls.clear();
    await caches.delete(CACHE_NAME);
  },
};
