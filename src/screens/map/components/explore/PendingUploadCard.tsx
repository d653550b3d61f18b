import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { getErrorCodeMessage } from '../../../../api/errors';
import { Button } from '../../../../components/common/Button';
import { Icon } from '../../../../components/common/Icon';
import { ProgressBar } from '../../../../components/common/ProgressBar';
import { ConfirmSheet } from '../../../../components/sheets/ConfirmSheet';
import { MAX_SEND_DELAY_MS } from '../../../../config/limits';
import { getRemainingSendTimeMs } from '../../../../hooks/uploads/sendUpload';
import { useNow } from '../../../../hooks/useNow';
import { useNative } from '../../../../native/NativeCapabilities';
import {
  removeUpload,
  updateUpload,
  useActiveUpload,
  type PendingUpload,
} from '../../../../stores/uploadQueue';
import { radii, spacing } from '../../../../styles/tokens';
import { joinDetails } from '../../../../utils/text';
import { MapNotice } from './MapNotice';

type Props = { upload: PendingUpload; otherCount: number };

export function PendingUploadCard({ upload, otherCount }: Props) {
  const { t } = useTranslation();
  const { files } = useNative();
  const nowMs = useNow(10_000);
  const progress = useActiveUpload(state =>
    state.placeId === upload.placeId ? state.progress : null,
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const { placeId, title, status } = upload;

  function getStatusText(): string {
    if (progress !== null) {
      return t('uploads.sending', { percent: Math.round(progress * 100) });
    }
    if (status === 'waiting') {
      // `nowMs` may be older than the upload.
      const remainingMs = Math.min(
        MAX_SEND_DELAY_MS,
        getRemainingSendTimeMs(upload, nowMs),
      );
      const minutes = Math.ceil(remainingMs / 60_000);
      return upload.visibility === 'public' && minutes > 0
        ? t('uploads.waitingPublic', { minutes })
        : t('uploads.waiting');
    }
    return status === 'refused'
      ? getErrorCodeMessage(upload.errorCode ?? '')
      : t(`uploads.${status}`);
  }

  function keepAsPrivate() {
    updateUpload(placeId, {
      placeId: createUuid(),
      photoId: createUuid(),
      visibility: 'private',
      status: 'waiting',
      hasBeenSent: false,
    });
  }

  function discardUpload() {
    setIsConfirming(false);
    removeUpload(placeId);
    files.deleteFile(upload.fileName);
  }

  return (
    <MapNotice
      title={title}
      message={joinDetails(
        getStatusText(),
        otherCount > 0 && t('uploads.more', { count: otherCount }),
      )}
      leading={
        <Image
          aria-hidden
          source={{ uri: files.getUri(upload.fileName) }}
          style={styles.photo}
        />
      }
      trailing={
        <Icon
          name={status === 'waiting' ? 'time-outline' : 'alert-circle-outline'}
          size={22}
          tone="accent"
        />
      }
    >
      {progress !== null && (
        <View style={styles.progress}>
          <ProgressBar label={title} fraction={progress} />
        </View>
      )}
      {status !== 'waiting' && (
        <View style={styles.actions}>
          <Button
            isCompact
            variant="secondary"
            label={t('uploads.discard')}
            onPress={() => setIsConfirming(true)}
          />
          {status === 'failed' && (
            <Button
              isCompact
              label={t('common.tryAgain')}
              onPress={() => updateUpload(placeId, { status: 'waiting' })}
            />
          )}
          {status !== 'failed' && upload.visibility === 'public' && (
            <Button
              isCompact
              label={t('uploads.keepPrivate')}
              onPress={keepAsPrivate}
            />
          )}
        </View>
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('uploads.discardTitle', { title })}
        message={t('uploads.discardMessage')}
        confirm={{ label: t('uploads.discard'), onPress: discardUpload }}
      />
    </MapNotice>
  );
}

const styles = StyleSheet.create({
  photo: { width: 48, height: 48, borderRadius: radii.thumbnail },
  progress: { paddingBottom: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
});
