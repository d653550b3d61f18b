import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MessageReceipt, UserSummary } from '../../api/generated';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { SectionHeader } from '../../components/common/SectionHeader';
import { Screen } from '../../components/layout/Screen';
import { Avatar } from '../../components/user/Avatar';
import {
  useChats,
  useSendCard,
  type CardSubject,
  type ChatRecipient,
} from '../../hooks/queries/chats';
import { showToast } from '../../stores/toasts';
import { spacing } from '../../styles/tokens';
import { getChatName } from '../../components/chat/chatText';
import { ChatAvatar } from '../../components/chat/ChatAvatar';
import { PeoplePicker } from './components/PeoplePicker';

const RECENT_CHAT_COUNT = 20;
const CARD_KINDS = ['list', 'plan', 'meetup'] as const;

type Props = StaticScreenProps<CardSubject>;

type Recipient = ChatRecipient & {
  name: string;
  details: string;
  avatar: ReactNode;
};

export function SendToChatScreen({ route: { params } }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sendCard = useSendCard(params);
  const cardKind = CARD_KINDS.find(kind => `${kind}Id` in params);
  const inbox = useChats('inbox').data;
  // Sending moves a chat to the top of the inbox, which must not reorder these rows.
  const [recentChats, setRecentChats] = useState<typeof inbox>();
  if (inbox && !recentChats) {
    setRecentChats(inbox.slice(0, RECENT_CHAT_COUNT));
  }
  const [statuses, setStatuses] = useState<
    Record<string, 'sending' | 'sent' | undefined>
  >({});

  function renderRecipient({ name, details, avatar, ...recipient }: Recipient) {
    const key = 'chatId' in recipient ? recipient.chatId : recipient.userId;
    const isSent = statuses[key] === 'sent';
    const setStatus = (status?: 'sending' | 'sent') =>
      setStatuses(previous => ({ ...previous, [key]: status }));

    function confirmSending({ chatId }: MessageReceipt) {
      setStatus('sent');
      showToast({
        message: t('chats.sentTo', { name }),
        action: {
          label: t('chats.openChat'),
          onPress: () => navigation.navigate('Chat', { chatId }),
        },
      });
    }

    function sendToRecipient() {
      setStatus('sending');
      sendCard.mutateAsync(recipient).then(confirmSending, () => setStatus());
    }

    return (
      <ListRow
        key={key}
        title={name}
        subtitle={details}
        leading={avatar}
        trailing={
          <Button
            isCompact
            requiresNetwork
            icon={isSent ? 'checkmark' : undefined}
            label={t(isSent ? 'chats.sent' : 'chats.send')}
            aria-label={t(isSent ? 'chats.sentTo' : 'chats.sendTo', { name })}
            disabled={isSent}
            isLoading={statuses[key] === 'sending'}
            onPress={sendToRecipient}
          />
        }
      />
    );
  }

  const renderUser = (user: UserSummary) =>
    renderRecipient({
      userId: user.id,
      name: user.displayName,
      details: `@${user.username}`,
      avatar: <Avatar user={user} />,
    });

  const recentRows = recentChats?.map(chat =>
    chat.peer
      ? renderUser(chat.peer)
      : renderRecipient({
          chatId: chat.id,
          name: getChatName(chat),
          details: t('chats.memberCount', { count: chat.memberCount }),
          avatar: <ChatAvatar chat={chat} />,
        }),
  );

  return (
    <Screen title={t('chats.sendToChat')}>
      {cardKind && (
        <Banner
          icon="eye-outline"
          title={t(`chats.cards.${cardKind}.sendHint`)}
          style={styles.banner}
        />
      )}
      <PeoplePicker
        renderUser={renderUser}
        headerUserIds={recentChats?.flatMap(chat => chat.peer?.id ?? [])}
        header={
          !!recentRows?.length && (
            <>
              <SectionHeader title={t('chats.recent')} />
              {recentRows}
            </>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
