import { v4 as createUuid } from 'uuid';

import { AppError, getErrorCode } from '../../api/errors';
import type { PhotoPurpose } from '../../api/generated';
import { uploadPhotoFile } from '../../api/photos';
import type { FileStore } from '../../native/files';
import type { LocationFix } from '../../native/location';
import type { OutboxWrite, QueuedPhoto } from '../writes';
import type { SendContext } from './WriteHandler';

type Capture = { uri: string; fix: LocationFix; capturedAtMs: number };

type PhotoOptions = {
  photo: QueuedPhoto;
  purpose: PhotoPurpose;
  submittedAtMs: number;
  attachPhoto(photoKey: string): Promise<unknown>;
};

/** Moves a capture from its temporary file into the file store. */
export async function storeCapture(
  files: FileStore,
  { uri, fix, capturedAtMs }: Capture,
): Promise<QueuedPhoto> {
  const uploadId = createUuid();
  const fileName = `${uploadId}.jpg`;
  await files.storeFile(uri, fileName);
  return { uploadId, fileName, fix, capturedAtMs };
}

export function getQueuedPhoto(write: OutboxWrite): QueuedPhoto | null {
  return 'photo' in write ? write.photo : null;
}

/** The same file, to be uploaded as a new photo. */
export function renewUpload(photo: QueuedPhoto): QueuedPhoto {
  return { ...photo, uploadId: createUuid(), photoKey: undefined };
}

export function getFixFields({ lat, lng, accuracyM, isMocked }: LocationFix) {
  return { lat, lng, accuracyM, isMocked };
}

async function uploadQueuedPhoto(
  { photo, purpose, submittedAtMs }: PhotoOptions,
  { files, onProgress }: SendContext<{ photo: QueuedPhoto }>,
): Promise<string> {
  // The HTTP client reports a missing file as a network error, which would be retried forever.
  if (!(await files.hasFile(photo.fileName))) {
    throw new AppError('photo_unreadable');
  }
  const fields = {
    ...getFixFields(photo.fix),
    id: photo.uploadId,
    purpose,
    capturedAt: new Date(photo.capturedAtMs).toISOString(),
    submittedAt: new Date(submittedAtMs).toISOString(),
    sentAt: new Date().toISOString(),
  };
  return uploadPhotoFile(
    files,
    files.getUri(photo.fileName),
    fields,
    onProgress,
  );
}

/** Uploads the photo unless an earlier attempt did, and then attaches it. */
export async function sendQueuedPhoto(
  options: PhotoOptions,
  context: SendContext<{ photo: QueuedPhoto }>,
): Promise<void> {
  const { photo, attachPhoto } = options;
  const photoKey =
    photo.photoKey ?? (await uploadQueuedPhoto(options, context));
  context.updateWrite({ photo: { ...photo, photoKey } });
  try {
    await attachPhoto(photoKey);
  } catch (error) {
    if (getErrorCode(error) !== 'photo_unavailable') {
      throw error;
    }
    // The server deletes a photo that stays unattached for 30 minutes.
    context.updateWrite({ photo: renewUpload(photo) });
    throw new AppError('photo_unavailable', { isRetryable: true });
  }
}
