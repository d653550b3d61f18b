import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChatAvatar } from '../../../components/chat/ChatAvatar';
import { ChatRow } from '../../../components/chat/ChatRow';
import { ListRow } from '../../../components/common/ListRow';
import { useChat } from '../../../hooks/queries/chats';
import { useNow } from '../../../hooks/useNow';
import { createThemedStyles } from '../../../styles/theme';
import { radii, sizes, spacing } from '../../../styles/tokens';

const AGE_INTERVAL_MS = 60_000;

export function ListChatRow({ chatId }: { chatId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const chat = useChat(chatId).data;
  const nowMs = useNow(AGE_INTERVAL_MS);

  return (
    <View style={styles.card}>
      {chat?.lastMessage ? (
        <ChatRow
          chat={chat}
          nowMs={nowMs}
          name={t('lists.chat')}
          avatarSize={sizes.touchTarget}
        />
      ) : (
        <ListRow
          hasChevron
          title={t('lists.chat')}
          subtitle={t('lists.chatHint')}
          leading={<ChatAvatar chat={{ kind: 'list', peer: null }} />}
          onPress={() => navigation.navigate('Chat', { chatId })}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
