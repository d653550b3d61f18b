import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getErrorCode,
  getErrorMessage,
  isRetryableError,
  type ErrorCode,
} from '../../../api/errors';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { Sheet } from '../../../components/sheets/Sheet';
import { useCreateGalleryCheckin } from '../../../hooks/queries/checkins';
import { useLatestCallback } from '../../../hooks/useLatestCallback';
import { i18n } from '../../../i18n';
import { useTemporaryFile } from '../../../hooks/useTemporaryFile';
import { useNative } from '../../../native/NativeCapabilities';
import { showToast } from '../../../stores/toasts';

/** These codes are shared with other requests, and here their cause is more specific. */
const REFUSAL_KEYS: Partial<
  Record<ErrorCode, 'locationMissing' | 'distanceExceeded' | 'limitReached'>
> = {
  photo_location_missing: 'locationMissing',
  photo_distance_exceeded: 'distanceExceeded',
  checkin_limit_reached: 'limitReached',
};

function getRefusalMessage(error: unknown): string {
  const key = REFUSAL_KEYS[getErrorCode(error)];
  return key ? i18n.t(`place.galleryCheckin.${key}`) : getErrorMessage(error);
}

type Props = { placeId: string; isOpen: boolean; onClose(): void };

export function GalleryCheckinSheet({ placeId, isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { photoLibrary, files } = useNative();
  const [progress, setProgress] = useState(0);
  const checkin = useCreateGalleryCheckin(placeId, setProgress);
  const { error, isPending } = checkin;
  const [retryUri, setRetryUri] = useState<string>();
  useTemporaryFile(retryUri);
  const canRetry = isRetryableError(error);

  // The open sheet shows the error itself, but an upload may outlast it.
  const reportFailure = useLatestCallback((failure: unknown) => {
    if (!isOpen || !navigation.isFocused()) {
      showToast({ kind: 'error', message: getRefusalMessage(failure) });
    }
  });

  async function submitPhoto(uri: string) {
    setProgress(0);
    try {
      await checkin.mutateAsync(uri);
      onClose();
      showToast({ message: t('place.galleryCheckin.success') });
    } catch (failure) {
      reportFailure(failure);
      if (isRetryableError(failure)) {
        return setRetryUri(uri);
      }
    }
    setRetryUri(undefined);
    await files.deleteTemporaryFile(uri);
  }

  async function choosePhoto() {
    try {
      const uri = await photoLibrary.pickOriginal();
      if (uri) {
        submitPhoto(uri);
      }
    } catch {
      showToast({
        kind: 'error',
        message: t('place.galleryCheckin.pickFailed'),
      });
    }
  }

  const idleLabel = t(
    `place.galleryCheckin.${error ? 'chooseAnother' : 'choose'}`,
  );
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('place.galleryCheckin.title')}
      message={t('place.galleryCheckin.message')}
    >
      {error && (
        <Banner
          icon="alert-circle-outline"
          title={t('place.galleryCheckin.refused')}
          message={getRefusalMessage(error)}
        />
      )}
      {canRetry && retryUri && (
        <Button
          label={t('common.tryAgain')}
          requiresNetwork
          onPress={() => submitPhoto(retryUri)}
        />
      )}
      <Button
        variant={canRetry ? 'secondary' : 'primary'}
        icon="images-outline"
        label={
          isPending
            ? t('place.galleryCheckin.uploading', {
                percent: Math.round(progress * 100),
              })
            : idleLabel
        }
        isLoading={isPending}
        requiresNetwork
        onPress={choosePhoto}
      />
    </Sheet>
  );
}
