import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/layout/Screen';
import { useChatCounts } from '../../hooks/queries/chats';
import { createThemedStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { ChatList } from './components/ChatList';

export function ChatsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startChat = () => navigation.navigate('NewChat');

  return (
    <Screen
      variant="tab"
      title={t('chats.title')}
      actions={
        <IconButton
          icon="create-outline"
          label={t('chats.newChat')}
          onPress={startChat}
        />
      }
    >
      <ChatList
        scope="inbox"
        header={<RequestsRow />}
        empty={{
          icon: 'chatbubbles',
          title: t('chats.emptyTitle'),
          message: t('chats.emptyMessage'),
          action: { label: t('chats.emptyAction'), onPress: startChat },
        }}
      />
    </Screen>
  );
}

function RequestsRow() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const count = useChatCounts().data?.requestCount ?? 0;

  return count === 0 ? null : (
    <View style={styles.requests}>
      <ListRow
        icon="mail-unread-outline"
        title={t('chats.requests')}
        subtitle={t('chats.requestCount', { count })}
        hasChevron
        onPress={() => navigation.navigate('ChatRequests')}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  requests: {
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceSecondary,
  },
}));
