import { useEffect, useEffectEvent, useState, type CSSProperties } from 'react';

import type {
  RemoteImageProps,
  RemoteImages,
  ThumbnailFiles,
} from '../../src/native/images';

const CACHE_NAME = 'images';
const THUMBNAIL_CACHE_NAME = 'thumbnails';
const thumbnailUris = new Map<string, string>();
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
  if (uri.startsWith('data:')) {
    return objectUrls.set(uri, uri).get(uri);
  }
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

const thumbnails: ThumbnailFiles = {
  async listFiles() {
    const cache = await caches.open(THUMBNAIL_CACHE_NAME);
    const [requests, responses] = await Promise.all([
      cache.keys(),
      cache.matchAll(),
    ]);
    const uris = await Promise.all(responses.map(response => response.text()));
    requests.forEach(({ url }, index) =>
      thumbnailUris.set(url.split('/').at(-1)!, uris[index]!),
    );
    return [...thumbnailUris.keys()];
  },
  async writeFile(name, base64) {
    const uri = `data:image/${name.split('.')[1]};base64,${base64}`;
    thumbnailUris.set(name, uri);
    await (
      await caches.open(THUMBNAIL_CACHE_NAME)
    ).put(`/${name}`, new Response(uri));
  },
  async deleteFile(name) {
    thumbnailUris.delete(name);
    await (await caches.open(THUMBNAIL_CACHE_NAME)).delete(`/${name}`);
  },
  getUri: name => thumbnailUris.get(name) ?? '',
};

export const fakeImages: RemoteImages = {
  Image: FakeImage,
  thumbnails,
  async clearCache() {
    objectUrls.clear();
    thumbnailUris.clear();
    await Promise.all([
      caches.delete(CACHE_NAME),
      caches.delete(THUMBNAIL_CACHE_NAME),
    ]);
  },
};
