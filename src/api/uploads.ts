import type { AxiosProgressEvent } from 'axios';

/** The generated serializer would turn React Native's `{ uri, name, type }` file into JSON text. */
function serializeForm({ file, ...fields }: { file: Blob }): FormData {
  const form = new FormData();
  for (const [name, field] of Object.entries<unknown>(fields)) {
    for (const value of [field ?? []].flat()) {
      form.append(name, String(value));
    }
  }
  form.append('file', file);
  return form;
}

/** The options of a multipart request. `onProgress` gets a fraction from 0 to 1. */
export function buildUploadOptions<Body extends { file: Blob }>(
  body: Body,
  onProgress?: (fraction: number) => void,
) {
  return {
    body,
    bodySerializer: () => serializeForm(body),
    onUploadProgress: (event: AxiosProgressEvent) =>
      onProgress?.(event.progress ?? 0),
  };
}
