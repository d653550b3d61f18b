import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerOptions,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';

import type { DocumentPicker } from '../documents';
import { moveToTemporaryDirectory } from './temporaryFiles';

/** Resolves to no file if the user cancels. */
export async function pickFiles(
  options: DocumentPickerOptions,
): Promise<DocumentPickerResponse[]> {
  try {
    return await pick(options);
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return [];
    }
    throw error;
  }
}

/** Returns the copy's URI. A picked URI may be a `content://` one that expires. */
export async function copyToTemporaryFile(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    // The returned URI is percent-encoded, so the copy's name must need no encoding.
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return moveToTemporaryDirectory(copy.localUri);
}

export const nativeDocuments: DocumentPicker = {
  async pickDocuments(maxSizeBytes) {
    // No type filter: phones report GPX, KML and GeoJSON under many types, or none.
    const files = await pickFiles({ allowMultiSelection: true });
    return Promise.all(
      files.map(async ({ uri, name, size }) => ({
        name: name ?? '',
        uri: (size ?? 0) > maxSizeBytes ? null : await copyToTemporaryFile(uri),
      })),
    );
  },
};
