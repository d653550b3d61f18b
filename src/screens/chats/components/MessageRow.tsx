import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { Avatar } from '../../../components/user/Avatar';
import { hasProblem } from '../../../outbox/store';
import { createThemedStyles } from '../../../styles/theme';
import { radii, sizes, spacing } from '../../../styles/tokens';
import { formatDay } from '../../../components/chat/chatText';
import type { ThreadRow } from '../threadRows';
import { CardPlaceholder } from './CardFrame';
import { MessageStatus } from './MessageStatus';
import { PlaceCard } from './PlaceCard';
import { ResourceCard } from './ResourceCard';

const AVATAR_SIZE = 28;

type Props = {
  row: ThreadRow;
  /** Names the other senders, in a chat of more than two. */
  isGroupChat: boolean;
  onOpenMenu(row: ThreadRow): void;
};

export function MessageRow(props: Props) {
  const styles = useStyles();
  const { row } = props;
  return (
    <View>
      {row.isFirstOfDay && (
        <AppText
          role="heading"
          variant="captionBold"
          tone="textTertiary"
          isCentered
          style={styles.day}
        >
          {formatDay(row.sentAt)}
        </AppText>
      )}
      {row.meetupLine ? (
        <View style={styles.meetupLine}>
          <Icon name="calendar-outline" size={16} tone="accent" />
          <AppText variant="smallBold" style={styles.meetupText}>
            {row.meetupLine}
          </AppText>
        </View>
      ) : (
        <UserMessage {...props} />
      )}
    </View>
  );
}

function UserMessage({ row, isGroupChat, onOpenMenu }: Props) {
  const styles = useStyles();
  const hasSenderColumn = isGroupChat && !row.isOwn;
  const shownSender = hasSenderColumn && row.isFirstOfGroup && row.sender;
  return (
    <View style={[styles.row, row.isOwn && styles.ownRow]}>
      {hasSenderColumn && (
        <View style={styles.avatar}>
          {shownSender && <Avatar user={shownSender} size={AVATAR_SIZE} />}
        </View>
      )}
      <View style={[styles.column, row.isOwn && styles.ownColumn]}>
        {shownSender && (
          <AppText
            variant="captionBold"
            tone="textSecondary"
            numberOfLines={1}
            style={styles.sender}
          >
            {shownSender.displayName}
          </AppText>
        )}
        <MessageBody row={row} onOpenMenu={onOpenMenu} />
        <MessageStatus row={row} />
      </View>
    </View>
  );
}

function MessageBody({ row, onOpenMenu }: Omit<Props, 'isGroupChat'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openMenu = () => onOpenMenu(row);

  if (row.text === null) {
    const hasMenu = !row.isOwn || (!!row.outgoing && hasProblem(row.outgoing));
    const onLongPress = hasMenu ? openMenu : undefined;
    if (row.card) {
      return <ResourceCard card={row.card} onLongPress={onLongPress} />;
    }
    return row.place ? (
      <PlaceCard place={row.place} onLongPress={onLongPress} />
    ) : (
      <CardPlaceholder
        icon="location-outline"
        text={t('chats.placeUnavailable')}
      />
    );
  }
  const name = row.isOwn ? t('common.you') : (row.sender?.displayName ?? '');
  return (
    <Touchable
      label={t('chats.senderPreview', { name, content: row.text })}
      onPress={openMenu}
      onLongPress={openMenu}
      style={[styles.bubble, row.isOwn && styles.ownBubble]}
    >
      <AppText tone={row.isOwn ? 'textInverse' : 'text'}>{row.text}</AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  day: { paddingVertical: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  meetupLine: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.accentTint,
  },
  meetupText: { flexShrink: 1 },
  ownRow: { justifyContent: 'flex-end' },
  avatar: { width: AVATAR_SIZE },
  column: { width: '80%', alignItems: 'flex-start' },
  ownColumn: { alignItems: 'flex-end' },
  sender: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  bubble: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceSecondary,
  },
  ownBubble: { backgroundColor: colors.text },
}));
