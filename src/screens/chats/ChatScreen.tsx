import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChatSummary } from '../../api/generated';
import { IconButton } from '../../components/common/IconButton';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import {
  MeetupBanner,
  UnavailableMeetupBanner,
} from '../../components/meetup/MeetupBanner';
import { useChat } from '../../hooks/queries/chats';
import { useMessages } from '../../hooks/queries/messages';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { ChatHeader } from './components/ChatHeader';
import { ChatSheets, type ChatSheet } from './components/ChatSheets';
import { Composer } from './components/Composer';
import { MessageList } from './components/MessageList';
import { RequestBanner, RestrictionBanner } from './components/RequestBanner';
import { ThreadSkeleton } from './components/ThreadSkeleton';
import { useChatSubscription } from './hooks/useChatSubscription';
import { useReadReceipt } from './hooks/useReadReceipt';
import { useThreadRows } from './hooks/useThreadRows';

type Props = StaticScreenProps<{ chatId: string }>;

export function ChatScreen({ route: { params } }: Props) {
  // `navigate` to another chat reuses this screen, whose sequences belong to one chat.
  return <ChatView key={params.chatId} chatId={params.chatId} />;
}

function ChatView({ chatId }: { chatId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openProfile } = useOpenScreen();
  const chatQuery = useChat(chatId);
  const history = useMessages(chatId);
  const rows = useThreadRows(chatId, history.data);
  const [sheet, setSheet] = useState<ChatSheet | null>(null);
  const chat = chatQuery.data;
  const peer = chat?.peer;
  useChatSubscription(chatId, history);
  useReadReceipt(chatId, history.data?.[0]?.sequence ?? 0);

  function openDetails({ meetupId, listId }: ChatSummary) {
    if (peer) {
      openProfile(peer.id);
    } else if (meetupId) {
      navigation.navigate('Meetup', { meetupId });
    } else if (listId) {
      navigation.navigate('List', { listId }, { pop: true });
    }
  }

  return (
    <Screen
      ignoredWriteType="message"
      headerContent={
        chat && <ChatHeader chat={chat} onPress={() => openDetails(chat)} />
      }
      actions={
        peer && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('common.more')}
            onPress={() => setSheet({ kind: 'peer', user: peer })}
          />
        )
      }
      footer={
        chat &&
        history.data &&
        (peer && chat.sendRestriction ? (
          <RestrictionBanner user={peer} restriction={chat.sendRestriction} />
        ) : (
          <Composer chatId={chatId} />
        ))
      }
    >
      {chat?.meetupId &&
        (chat.title === null ? (
          <UnavailableMeetupBanner meetupId={chat.meetupId} />
        ) : (
          <MeetupBanner meetupId={chat.meetupId} />
        ))}
      {peer && chat.isRequest && !rows.some(row => row.isOwn) && (
        <RequestBanner chatId={chatId} user={peer} onOpenSheet={setSheet} />
      )}
      {chat && history.data ? (
        <MessageList
          rows={rows}
          history={history}
          isGroupChat={chat.kind !== 'direct'}
          onOpenMenu={row => setSheet({ kind: 'message', row })}
        />
      ) : (
        <QueryFallback
          query={chat ? history : chatQuery}
          skeleton={<ThreadSkeleton />}
          notFound={{
            icon: 'chatbubbles',
            title: t('chats.unavailableTitle'),
            message: t('chats.unavailableMessage'),
          }}
        />
      )}
      <ChatSheets
        sheet={sheet}
        onChange={setSheet}
        onBlocked={peer ? navigation.goBack : undefined}
      />
    </Screen>
  );
}
