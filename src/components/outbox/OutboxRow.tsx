import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { getErrorCodeMessage } from '../../api/errors';
import { useNow } from '../../hooks/useNow';
import { i18n } from '../../i18n';
import { useNative } from '../../native/NativeCapabilities';
import { discardEntry } from '../../outbox/actions';
import { getHandler } from '../../outbox/handlers';
import { getQueuedPhoto } from '../../outbox/handlers/queuedPhoto';
import { getRemainingTimeMs } from '../../outbox/sender';
import { hasProblem, useSendProgress } from '../../outbox/store';
import type { OutboxEntry, OutboxWrite } from '../../outbox/writes';
import { createThemedStyles } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { joinDetails } from '../../utils/text';
import { Icon, type IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { ProgressBar } from '../common/ProgressBar';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { OutboxActions } from './OutboxActions';

const STATUS_INTERVAL_MS = 10_000;

const ICONS: Record<OutboxWrite['type'], IconName> = {
  createPlace: 'camera-outline',
  createPrivatePlace: 'lock-closed-outline',
  updatePrivatePlace: 'create-outline',
  privateNote: 'document-text-outline',
  deletePlace: 'trash-outline',
  checkin: 'location-outline',
  message: 'chatbubble-outline',
  save: 'bookmark-outline',
  love: 'heart-outline',
  vote: 'arrow-up',
  preference: 'notifications-outline',
};

function formatRemainingTime(remainingMs: number | null): string | null {
  const minutes = Math.ceil((remainingMs ?? 0) / 60_000);
  if (minutes <= 0) {
    return null;
  }
  return minutes <= 60
    ? i18n.t('outbox.minutesLeft', { count: minutes })
    : i18n.t('outbox.hoursLeft', { count: Math.floor(minutes / 60) });
}

function formatStatus(
  entry: OutboxEntry,
  progress: number | undefined,
  nowMs: number,
): string {
  if (progress !== undefined) {
    return getQueuedPhoto(entry.write)
      ? i18n.t('outbox.uploading', { percent: Math.round(progress * 100) })
      : i18n.t('outbox.sending');
  }
  if (entry.status === 'refused') {
    return getErrorCodeMessage(entry.errorCode ?? 'internal_error');
  }
  return joinDetails(
    i18n.t(entry.status === 'failed' ? 'outbox.failed' : 'outbox.waiting'),
    formatRemainingTime(getRemainingTimeMs(entry, nowMs)),
  );
}

function getDiscardMessageKey({ write, wasAttempted, status }: OutboxEntry) {
  const mayHaveArrived = wasAttempted && status !== 'refused';
  if (write.type === 'createPlace') {
    return mayHaveArrived
      ? 'outbox.discardAttemptedPlace'
      : 'outbox.discardPlace';
  }
  if (write.type === 'createPrivatePlace') {
    return 'outbox.discardPrivatePlace';
  }
  return mayHaveArrived ? 'outbox.discardAttempted' : 'outbox.discardMessage';
}

type Props = { entry: OutboxEntry };

export function OutboxRow({ entry }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { files } = useNative();
  const nowMs = useNow(STATUS_INTERVAL_MS);
  const progress = useSendProgress(state => state[entry.id]);
  const [isConfirming, setIsConfirming] = useState(false);
  const title = getHandler(entry.write).describe(entry.write);
  const photo = getQueuedPhoto(entry.write);

  return (
    <View>
      <ListRow
        title={title}
        subtitle={formatStatus(entry, progress, nowMs)}
        leading={
          photo ? (
            <Image
              aria-hidden
              source={{ uri: files.getUri(photo.fileName) }}
              style={styles.thumbnail}
            />
          ) : (
            <View style={styles.thumbnail}>
              <Icon
                name={ICONS[entry.write.type]}
                size={22}
                tone={hasProblem(entry) ? 'danger' : 'text'}
              />
            </View>
          )
        }
        trailing={
          <IconButton
            icon="trash-outline"
            label={t('outbox.discardEntry', { title })}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {photo && progress !== undefined && (
        <View style={styles.progress}>
          <ProgressBar label={title} fraction={progress} />
        </View>
      )}
      {hasProblem(entry) && <OutboxActions entry={entry} />}
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('outbox.discardTitle', { title })}
        message={t(getDiscardMessageKey(entry))}
        confirm={{
          label: t('outbox.discard'),
          onPress: () => {
            setIsConfirming(false);
            discardEntry(entry.id, files);
          },
        }}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnail: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceSecondary,
  },
  progress: { paddingBottom: spacing.sm },
}));
