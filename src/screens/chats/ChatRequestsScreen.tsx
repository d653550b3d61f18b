import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { ChatList } from './components/ChatList';

export function ChatRequestsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('chats.requests')}>
      <ChatList
        scope="requests"
        empty={{
          icon: 'mail-open',
          title: t('chats.requestsEmptyTitle'),
          message: t('chats.requestsEmptyMessage'),
        }}
      />
    </Screen>
  );
}
