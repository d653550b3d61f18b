import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChatSummary } from '../../../api/generated';
import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSocketStore } from '../../../stores/socket';
import { sizes, spacing } from '../../../styles/tokens';
import { getChatName } from '../../../components/chat/chatText';
import { ChatAvatar } from '../../../components/chat/ChatAvatar';

// The delay keeps a short reconnect from changing the header.
const CONNECTING_DELAY_MS = 1_000;

type Props = { chat: ChatSummary; onPress(): void };

export function ChatHeader({ chat, onPress }: Props) {
  const { t } = useTranslation();
  const isDisconnected = useSocketStore(state => !state.connection);
  const isConnecting = useIsOnline() && isDisconnected;
  const isDelayed = useDebouncedValue(isConnecting, CONNECTING_DELAY_MS);
  const name = getChatName(chat);
  const details = chat.peer
    ? `@${chat.peer.username}`
    : t('chats.memberCount', { count: chat.memberCount });
  const subtitle = isConnecting && isDelayed ? t('chats.connecting') : details;

  return (
    <Touchable
      label={`${name}, ${subtitle}`}
      onPress={onPress}
      style={styles.header}
    >
      <ChatAvatar chat={chat} size={sizes.chip} />
      <View style={styles.text}>
        <AppText
          variant="subhead"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {name}
        </AppText>
        <AppText
          variant="caption"
          tone="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {subtitle}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flex: 1 },
});
