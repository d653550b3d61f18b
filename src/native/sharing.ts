import type { Position } from '../utils/geo';

/** Hands content to other apps. A cancelled share sheet is not an error. */
export type Sharing = {
  copyText(text: string): void;
  shareText(text: string): Promise<void>;
  shareFile(uri: string, mimeType: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  openDirections(destination: Position, title: string): Promise<void>;
};
