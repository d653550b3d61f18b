import type { FileStore } from '../native/files';
import { uploadPhoto, type PhotoUpload } from './generated';
import { buildUploadOptions } from './uploads';

const UPLOAD_TIMEOUT_MS = 120_000;

type PhotoFields = Omit<PhotoUpload, 'file'>;

/** Returns the photo's key. `onProgress` gets a fraction from 0 to 1. */
export async function uploadPhotoFile(
  files: FileStore,
  uri: string,
  fields: PhotoFields,
  onProgress?: (fraction: number) => void,
): Promise<string> {
  const body = { ...fields, file: await files.createUploadPart(uri) };
  const response = await uploadPhoto({
    ...buildUploadOptions(body, onProgress),
    timeout: UPLOAD_TIMEOUT_MS,
  });
  return response.data.photoKey;
}
