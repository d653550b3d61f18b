import type { ComponentType } from 'react';

/** The image fills its parent. */
export type RemoteImageProps = {
  uri: string;
  headers: Record<string, string>;
  resizeMode: 'cover' | 'contain';
  /** Called after a success or a failure. */
  onLoadEnd?(): void;
};

export type RemoteImages = {
  Image: ComponentType<RemoteImageProps>;
  clearCache(): Promise<void>;
};
