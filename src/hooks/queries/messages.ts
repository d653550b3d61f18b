import {
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { listMessages, type ChatMessage } from '../../api/generated';
import { usePagedQuery, type Page } from './paging';

const KEPT_PAGE_COUNT = 3;

type MessagePages = InfiniteData<Page<ChatMessage>>;

export const getMessagesKey = (chatId: string) => ['chats', 'messages', chatId];

/** Newest first. */
export function useMessages(chatId: string) {
  const queryClient = useQueryClient();
  // Reopening a chat refetches every cached page, one after the other.
  useEffect(
    () => () => trimCachedPages(queryClient, chatId),
    [queryClient, chatId],
  );
  return usePagedQuery({
    queryKey: getMessagesKey(chatId),
    fetchPage: (cursor, signal) =>
      listMessages({ path: { chat_id: chatId }, query: { cursor }, signal }),
    isPersisted: true,
  });
}

function trimCachedPages(queryClient: QueryClient, chatId: string): void {
  queryClient.setQueryData<MessagePages>(getMessagesKey(chatId), data =>
    data && data.pages.length > KEPT_PAGE_COUNT
      ? {
          pages: data.pages.slice(0, KEPT_PAGE_COUNT),
          pageParams: data.pageParams.slice(0, KEPT_PAGE_COUNT),
        }
      : undefined,
  );
}

function sortNewestFirst(messages: ChatMessage[]): ChatMessage[] {
  return messages.sort((first, second) => second.sequence - first.sequence);
}

export function addCachedMessage(
  queryClient: QueryClient,
  message: ChatMessage,
): void {
  const queryKey = getMessagesKey(message.chatId);
  const state = queryClient.getQueryState<MessagePages>(queryKey);
  const isCached = state?.data?.pages.some(page =>
    page.items.some(({ id }) => id === message.id),
  );
  if (!state?.data || isCached) {
    return;
  }
  const pages = state.data.pages.map((page, index) =>
    index === 0
      ? { ...page, items: sortNewestFirst([message, ...page.items]) }
      : page,
  );
  queryClient.setQueryData<MessagePages>(
    queryKey,
    { ...state.data, pages },
    // The older messages are no fresher than before.
    { updatedAt: state.dataUpdatedAt },
  );
}
