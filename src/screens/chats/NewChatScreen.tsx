import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { UserRow } from '../../components/user/UserRow';
import { useOpenDirectChat } from '../../hooks/queries/chats';
import { PeoplePicker } from './components/PeoplePicker';

export function NewChatScreen() {
  const { t } = useTranslation();
  const openChat = useOpenDirectChat('replace');

  return (
    <Screen title={t('chats.newChat')}>
      <PeoplePicker
        renderUser={user => (
          <UserRow user={user} onPress={() => openChat.mutate(user.id)} />
        )}
      />
    </Screen>
  );
}
