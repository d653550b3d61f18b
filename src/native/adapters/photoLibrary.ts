import { types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import {
  launchImageLibrary,
  type ImageLibraryOptions,
} from 'react-native-image-picker';

import type { PhotoLibrary } from '../files';
import { copyToTemporaryFile, pickFiles } from './documents';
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
  const [file] = await pickFiles({ mode: 'open', type: [types.images] });
  return file ? copyToTemporaryFile(file.uri) : null;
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
