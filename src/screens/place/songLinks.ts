import { MAX_URL_LENGTH } from '../../config/limits';

// React Native's `URL` neither validates nor normalizes, so links are matched as text.
const HTTPS_URL_PATTERN = /^https:\/\/([^\s/\\?#@]+)(\/[^\s?#]*)?([?#]\S*)?$/i;
const AUDIO_PATH_PATTERN = /\.(mp3|m4a|aac|wav|ogg|flac)$/i;

type SongLink = { url: string; host: string; isAudioFile: boolean };

/** Null unless `url` is HTTPS, has no credentials and is within the length limit. */
export function parseSongLink(url: string): SongLink | null {
  if (url.length > MAX_URL_LENGTH) {
    return null;
  }
  const [, host, path = ''] = HTTPS_URL_PATTERN.exec(url) ?? [];
  return host
    ? { url, host, isAudioFile: AUDIO_PATH_PATTERN.test(path) }
    : null;
}
