import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChatSummary } from '../../api/generated';
import { useAccount } from '../../auth/useSession';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { useOutgoingMessages } from '../../hooks/queries/messages';
import { formatAge } from '../../i18n/format';
import { hasProblem } from '../../outbox/store';
import { createThemedStyles } from '../../styles/theme';
import { fixedColors, radii, sizes, spacing } from '../../styles/tokens';
import { formatPreview, getChatName } from './chatText';
import { ChatAvatar } from './ChatAvatar';

const MAX_SHOWN_UNREAD_COUNT = 99;

type Props = {
  chat: ChatSummary;
  nowMs: number;
  name?: string;
  avatarSize?: number;
};

export function ChatRow({
  chat,
  nowMs,
  name = getChatName(chat),
  avatarSize = sizes.control,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const accountId = useAccount().id;
  const hasUnsentMessage = useOutgoingMessages(chat.id).some(hasProblem);
  const preview = hasUnsentMessage
    ? t('chats.unsentPreview')
    : formatPreview(chat, accountId);
  const age = formatAge(chat.lastMessage?.sentAt ?? chat.updatedAt, nowMs);
  const count = chat.unreadCount;
  const previewTone = count > 0 ? 'text' : 'textSecondary';
  const unreadLabel =
    count > 0 &&
    (chat.isRequest
      ? t('chats.newRequest')
      : t('chats.unreadCount', { count }));
  const shownCount =
    count > MAX_SHOWN_UNREAD_COUNT ? `${MAX_SHOWN_UNREAD_COUNT}+` : count;

  return (
    <Touchable
      label={[name, unreadLabel, preview, age].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Chat', { chatId: chat.id })}
      style={styles.row}
    >
      <ChatAvatar chat={chat} size={avatarSize} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText variant="bodyBold" numberOfLines={1} style={styles.text}>
            {name}
          </AppText>
          <AppText
            variant="caption"
            tone="textTertiary"
            maxFontSizeMultiplier={1.3}
          >
            {age}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText
            variant={count > 0 ? 'smallBold' : 'small'}
            tone={hasUnsentMessage ? 'danger' : previewTone}
            numberOfLines={1}
            style={styles.text}
          >
            {preview}
          </AppText>
          {count > 0 && (
            <View style={styles.badge}>
              <AppText
                variant="captionBold"
                color={fixedColors.ink}
                maxFontSizeMultiplier={1.3}
              >
                {chat.isRequest ? unreadLabel : shownCount}
              </AppText>
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  lines: { flex: 1 },
  line: {
    minHeight: sizes.markerBadge,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flex: 1 },
  badge: {
    minWidth: sizes.markerBadge,
    minHeight: sizes.markerBadge,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.full,
    backgroundColor: colors.brand,
  },
}));
