import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { v4 as createUuid } from 'uuid';

import {
  createMessage,
  getChat,
  getChatCounts,
  listChats,
  markChatRead,
  openDirectChat,
  type ChatScope,
  type ChatSummary,
} from '../../api/generated';
import { readData } from '../../api/httpClient';
import { PERSISTED_QUERY } from '../../auth/queryClient';
import { useSocketEvent } from '../useSocketEvent';
import { findCachedRecord } from './cachedRecords';
import { usePagedQuery } from './paging';
import { useRefetchOnFocus } from './refetchOnFocus';

const LIST_REFRESH_DELAY_MS = 500;

export const chatKeys = {
  /** The lists of both scopes, and the counts. */
  overview: ['chats', 'overview'],
  scope: (scope: ChatScope) => ['chats', 'overview', scope],
  counts: ['chats', 'overview', 'counts'],
  detail: (chatId: string) => ['chats', 'detail', chatId],
};

export function useChats(scope: ChatScope) {
  return usePagedQuery({
    queryKey: chatKeys.scope(scope),
    fetchPage: (cursor, signal) =>
      listChats({ query: { scope, cursor }, signal }),
    isPersisted: true,
  });
}

export function useChat(chatId: string) {
  const queryClient = useQueryClient();
  return useQuery<ChatSummary>({
    queryKey: chatKeys.detail(chatId),
    queryFn: ({ signal }) =>
      readData(getChat({ path: { chat_id: chatId }, signal })),
    placeholderData: () =>
      findCachedRecord(
        queryClient,
        (value): value is ChatSummary =>
          'id' in value && value.id === chatId && 'isRequest' in value,
      ),
    ...useRefetchOnFocus(),
    ...PERSISTED_QUERY,
  });
}

export function useChatCounts() {
  return useQuery({
    queryKey: chatKeys.counts,
    queryFn: ({ signal }) => readData(getChatCounts({ signal })),
    ...PERSISTED_QUERY,
  });
}

export function useUnreadChatCount(): number {
  return useChatCounts().data?.unreadChatCount ?? 0;
}

/** Refetches the chat list and its counts as messages arrive, once per burst. */
export function useChatListSync(): void {
  const queryClient = useQueryClient();
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  function scheduleRefresh() {
    timerRef.current ??= setTimeout(() => {
      timerRef.current = undefined;
      queryClient.invalidateQueries({ queryKey: chatKeys.overview });
    }, LIST_REFRESH_DELAY_MS);
  }

  useSocketEvent('auth:ok', scheduleRefresh);
  useSocketEvent('chat:updated', scheduleRefresh);
  useSocketEvent('message:new', scheduleRefresh);
  useEffect(() => () => clearTimeout(timerRef.current), []);
}

/** `mutate(userId)` opens the chat with that user; `replace` puts it in place of the screen. */
export function useOpenDirectChat(action: 'push' | 'replace' = 'push') {
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  return useMutation({
    mutationFn: (userId: string) =>
      readData(openDirectChat({ body: { userId } })),
    onSuccess: chat => {
      queryClient.setQueryData(chatKeys.detail(chat.id), chat);
      // A second tap's answer arrives after the first has left this screen.
      if (navigation.isFocused()) {
        navigation.dispatch(StackActions[action]('Chat', { chatId: chat.id }));
      }
    },
  });
}

export function useMarkChatRead(chatId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (sequence: number) =>
      markChatRead({ path: { chat_id: chatId }, body: { sequence } }),
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: chatKeys.overview });
    },
    meta: { handledErrors: 'all' },
  });
}

export type ChatRecipient = { chatId: string } | { userId: string };

/** `mutate(recipient)` resolves to the chat's id. Retrying a recipient sends no second card. */
export function useSendPlace(placeId: string) {
  const queryClient = useQueryClient();
  const messageIdsRef = useRef<Record<string, string>>({});
  return useMutation({
    mutationFn: async (recipient: ChatRecipient) => {
      const chatId =
        'chatId' in recipient
          ? recipient.chatId
          : (await readData(openDirectChat({ body: recipient }))).id;
      const clientMessageId = (messageIdsRef.current[chatId] ??= createUuid());
      await createMessage({
        path: { chat_id: chatId },
        body: { clientMessageId, placeId },
      });
      return chatId;
    },
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: chatKeys.overview });
    },
  });
}
