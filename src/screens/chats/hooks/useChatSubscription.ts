import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { ChatMessage } from '../../../api/generated';
import { invalidateResource } from '../../../data/changes';
import {
  addCachedMessage,
  resetMessages,
} from '../../../hooks/queries/messages';
import type { PagedQuery } from '../../../hooks/useResource';
import { useSocketEvent } from '../../../hooks/useSocketEvent';
import { useSocketStore } from '../../../stores/socket';

const JOIN_RETRY_DELAY_MS = 3_000;

/**
 * Keeps `history` current. A fetch overwrites the cache, so the chat is joined after each fetch as
 * after each reconnect, and the server replays whatever follows the newest cached message.
 */
export function useChatSubscription(
  chatId: string,
  history: PagedQuery<ChatMessage>,
): void {
  const connection = useSocketStore(state => state.connection);
  const isFocused = useIsFocused();
  const canJoin = isFocused && !!history.data && !history.isFetching;
  const sinceRef = useRef(0);
  const retryTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const joinChat = () => {
    const newestSequence = history.data?.[0]?.sequence ?? 0;
    sinceRef.current = Math.max(sinceRef.current, newestSequence);
    connection?.sendEvent({
      type: 'chat:join',
      chatId,
      since: sinceRef.current,
    });
  };
  const handleReady = useEffectEvent(joinChat);

  useEffect(() => {
    if (connection && canJoin) {
      handleReady();
      return () => {
        clearTimeout(retryTimerRef.current);
        connection.sendEvent({ type: 'chat:leave', chatId });
      };
    }
  }, [connection, canJoin, chatId]);

  useSocketEvent('message:new', ({ message }) => {
    if (message.chatId === chatId) {
      addCachedMessage(message);
    }
  });

  useSocketEvent('chat:joined', event => {
    // More was missed than the server replays, so the history restarts from its newest page.
    if (canJoin && event.chatId === chatId && event.since > sinceRef.current) {
      sinceRef.current = event.since;
      resetMessages(chatId);
    }
  });

  useSocketEvent('error', event => {
    if (event.chatId !== chatId) {
      return;
    }
    if (event.problem.code === 'not_found') {
      invalidateResource({ type: 'chat', id: chatId });
    } else if (canJoin && !event.clientMessageId) {
      retryTimerRef.current = setTimeout(joinChat, JOIN_RETRY_DELAY_MS);
    }
  });
}
