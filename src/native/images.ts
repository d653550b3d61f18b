import type { ComponentType } from 'react';

/** The image fills its parent. */
export type RemoteImageProps = {
  uri: string;
  headers: Record<string, string>;
  resizeMode: 'cover' | 'contain';
  /** Called after a success or a failure. */
  onLoadEnd?(): void;
};

/** A directory that the system may empty while the app is closed. */
export type ThumbnailFiles = {
  /** The names, oldest first. */
  listFiles(): Promise<string[]>;
  writeFile(name: string, base64: string): Promise<void>;
  deleteFile(name: string): Promise<void>;
  getUri(name: string): string;
};

export type RemoteImages = {
  Image: ComponentType<RemoteImageProps>;
  thumbnails: ThumbnailFiles;
  /** Includes the thumbnails. */
  clearCache(): Promise<void>;
};
