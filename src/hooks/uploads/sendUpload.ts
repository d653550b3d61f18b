import { onlineManager } from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';

import { getErrorCode, isRetryableError } from '../../api/errors';
import { createPlace, getPlace } from '../../api/generated';
import { uploadPhotoFile } from '../../api/photos';
import { MAX_SEND_DELAY_MS } from '../../config/limits';
import type { FileStore } from '../../native/files';
import type { PendingUpload } from '../../stores/uploadQueue';

const RETRY_DELAYS_MS = [1_000, 2_000, 4_000];

/** `sent`, or the changes to make to the queued upload. */
export type UploadOutcome = 'sent' | Partial<PendingUpload>;

type SendOptions = {
  files: FileStore;
  onProgress(fraction: number): void;
  /** True once the upload has left the queue, as it does at sign-out. */
  isCancelled(): boolean;
};

export function getRemainingSendTimeMs(
  upload: PendingUpload,
  nowMs: number,
): number {
  return upload.visibility === 'public'
    ? upload.submittedAtMs + MAX_SEND_DELAY_MS - nowMs
    : Infinity;
}

async function checkArrival(upload: PendingUpload): Promise<UploadOutcome> {
  try {
    await getPlace({ path: { place_id: upload.placeId } });
    return 'sent';
  } catch (error) {
    if (getErrorCode(error) === 'not_found') {
      return { status: 'expired' };
    }
    throw error;
  }
}

async function attemptUpload(
  upload: PendingUpload,
  options: SendOptions,
): Promise<UploadOutcome> {
  if (getRemainingSendTimeMs(upload, Date.now()) <= 0) {
    return checkArrival(upload);
  }
  // The HTTP client reports a missing file as a network error, which would be retried forever.
  if (!(await options.files.hasFile(upload.fileName))) {
    return { status: 'refused', errorCode: 'photo_unreadable' };
  }
  const { lat, lng, accuracyM, isMocked } = upload.fix;
  const photoKey = await uploadPhotoFile(
    options.files,
    options.files.getUri(upload.fileName),
    {
      id: upload.photoId,
      purpose: upload.visibility,
      lat,
      lng,
      accuracyM,
      isMocked,
      capturedAt: new Date(upload.capturedAtMs).toISOString(),
      submittedAt: new Date(upload.submittedAtMs).toISOString(),
      sentAt: new Date().toISOString(),
    },
    options.onProgress,
  );
  if (options.isCancelled()) {
    return {};
  }
  const { placeId: id, title, category, note, visibility } = upload;
  await createPlace({
    body: { id, title, category, note, visibility, lat, lng, photoKey },
  });
  return 'sent';
}

/** Sends the photo and then the place, with three retries. Both requests are idempotent. */
export async function sendUpload(
  upload: PendingUpload,
  options: SendOptions,
): Promise<UploadOutcome> {
  for (let retryIndex = 0; !options.isCancelled(); retryIndex += 1) {
    try {
      return await attemptUpload(upload, options);
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (errorCode === 'photo_unavailable') {
        // The server's copy went unattached for too long; the next attempt uploads a new one.
        return { status: 'failed', errorCode, photoId: createUuid() };
      }
      if (!isRetryableError(error)) {
        return { status: 'refused', errorCode };
      }
      if (!onlineManager.isOnline()) {
        return { status: 'waiting' };
      }
      const delayMs = RETRY_DELAYS_MS[retryIndex];
      if (delayMs === undefined) {
        return { status: 'failed', errorCode };
      }
      await new Promise<void>(resolve => setTimeout(resolve, delayMs));
    }
  }
  return {};
}
