import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import {
  launchImageLibrary,
  type ImageLibraryOptions,
} from 'react-native-image-picker';

import type { PhotoLibrary } from '../files';
import { requestMediaLocation } from './permissions';
import { moveToTemporaryDirectory } from './temporaryFiles';

const AVATAR_SIZE_PX = 1024;

async function pickImage(
  options: Omit<ImageLibraryOptions, 'mediaType'>,
): Promise<string | null> {
  // Cancellation and failure both resolve.
  const { assets, errorCode, errorMessage } = await launchImageLibrary({
    mediaType: 'photo',
    assetRepresentationMode: 'compatible',
    ...options,
  });
  if (errorCode) {
    throw new Error(
      `launchImageLibrary failed with ${errorCode}: ${errorMessage}`,
    );
  }
  const uri = assets?.[0]?.uri;
  return uri ? moveToTemporaryDirectory(uri) : null;
}

/** Android's photo picker erases GPS. The `open` mode uses the file picker, which keeps it. */
async function pickDocument(): Promise<string | null> {
  await requestMediaLocation();
  try {
    const [{ uri }] = await pick({ mode: 'open', type: [types.images] });
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: 'photo' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    return await moveToTemporaryDirectory(copy.localUri);
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

export const nativePhotoLibrary: PhotoLibrary = {
  // iOS keeps the original bytes only at full quality and without a size limit.
  pickOriginal: () =>
    Platform.OS === 'ios' ? pickImage({ quality: 1 }) : pickDocument(),
  pickAvatar: () =>
    pickImage({
      quality: 0.8,
      maxWidth: AVATAR_SIZE_PX,
      maxHeight: AVATAR_SIZE_PX,
    }),
};
