import type { FileStore } from '../native/files';
import { uploadPhoto, type PhotoUpload } from './generated';

const UPLOAD_TIMEOUT_MS = 120_000;

export type PhotoFields = Omit<PhotoUpload, 'file'>;

/** The generated serializer would turn React Native's `{ uri, name, type }` file into JSON text. */
function serializePhotoForm({ file, ...fields }: PhotoUpload): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined && value !== null) {
      form.append(name, String(value));
    }
  }
  form.append('file', file);
  return form;
}

/** Returns the photo's key. `onProgress` gets a fraction from 0 to 1. */
export async function uploadPhotoFile(
  files: FileStore,
  uri: string,
  fields: PhotoFields,
  onProgress?: (fraction: number) => void,
): Promise<string> {
  const body = { ...fields, file: await files.createUploadPart(uri) };
  const response = await uploadPhoto({
    body,
    bodySerializer: () => serializePhotoForm(body),
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: event => onProgress?.(event.progress ?? 0),
  });
  return response.data.photoKey;
}
