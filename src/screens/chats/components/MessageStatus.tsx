import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { TextButton } from '../../../components/common/TextButton';
import { formatTime } from '../../../i18n/format';
import { retryEntry } from '../../../outbox/actions';
import { hasProblem } from '../../../outbox/store';
import { spacing } from '../../../styles/tokens';
import { joinDetails } from '../../../utils/text';
import type { ThreadRow } from '../threadRows';

type Props = { row: ThreadRow };

/** Shows a message's failed or hidden state, or else its group's time or progress. */
export function MessageStatus({ row }: Props) {
  const { t } = useTranslation();
  const { outgoing } = row;

  if (outgoing && hasProblem(outgoing)) {
    return (
      <View style={styles.failure}>
        <Icon name="alert-circle" size={16} tone="danger" />
        <AppText role="alert" variant="smallBold" tone="danger">
          {t('chats.notSent')}
        </AppText>
        <TextButton
          label={t('common.tryAgain')}
          tone="text"
          requiresNetwork
          onPress={() => retryEntry(outgoing.id)}
          style={styles.retry}
        />
      </View>
    );
  }
  if (row.hiddenReason) {
    return (
      <AppText variant="captionBold" tone="danger" style={styles.time}>
        {t('place.hiddenNotice', { reason: row.hiddenReason })}
      </AppText>
    );
  }
  if (!row.isLastOfGroup) {
    return null;
  }
  return (
    <AppText variant="captionBold" tone="textTertiary" style={styles.time}>
      {outgoing?.status === 'waiting'
        ? t('chats.sending')
        : joinDetails(
            formatTime(row.sentAt),
            row.isOwn && row.isLatest && t('chats.sent'),
          )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  failure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  retry: { paddingHorizontal: spacing.xs },
  time: { padding: spacing.xs },
});
