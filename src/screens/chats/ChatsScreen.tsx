import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/layout/Screen';
import { useChatCounts, useClosedChats } from '../../hooks/queries/chats';
import { createThemedStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { joinDetails } from '../../utils/text';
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
  const { requestCount = 0, newRequestCount = 0 } = useChatCounts().data ?? {};
  const closedCount = useClosedChats().data?.length ?? 0;

  return requestCount + closedCount === 0 ? null : (
    <View style={styles.requests}>
      {requestCount > 0 && (
        <ListRow
          icon={newRequestCount > 0 ? 'mail-unread' : 'mail-open-outline'}
          tone={newRequestCount > 0 ? 'accent' : 'text'}
          title={joinDetails(
            t('chats.requests'),
            newRequestCount > 0 &&
              t('chats.newRequestCount', { count: newRequestCount }),
          )}
          subtitle={t('chats.requestCount', { count: requestCount })}
          hasChevron
          onPress={() => navigation.navigate('ChatRequests')}
        />
      )}
      {closedCount > 0 && (
        <ListRow
          icon="shield-outline"
          title={t('chats.closedChats')}
          subtitle={t('chats.closedChatCount', { count: closedCount })}
          hasChevron
          onPress={() => navigation.navigate('ClosedChats')}
        />
      )}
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
