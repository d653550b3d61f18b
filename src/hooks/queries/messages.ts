import { useEffect } from 'react';
import { v4 as createUuid } from 'uuid';
import { useShallow } from 'zustand/react/shallow';

import { listMessages, type ChatMessage } from '../../api/generated';
import { getQuery, updateQuery } from '../../data/cache';
import { resetQueries } from '../../data/changes';
import { definePagedQuery } from '../../data/resources';
import { enqueueWrite } from '../../outbox/actions';
import { isEntryOfType, useOutbox } from '../../outbox/store';
import type {
  MessageContent,
  MessageWrite,
  OutboxEntry,
} from '../../outbox/writes';
import { getId, usePagedResource } from '../useResource';

const KEPT_PAGE_COUNT = 3;

/** Newest first. */
export const messagesQuery = (chatId: string) =>
  definePagedQuery({
    type: 'messages',
    id: chatId,
    name: 'history',
    refresh: 'event',
    isStored: true,
    request: (cursor, signal) =>
      listMessages({ path: { chat_id: chatId }, query: { cursor }, signal }),
  });

export function useMessages(chatId: string) {
  // A refetch requests every cached page, one after the other.
  useEffect(() => () => trimCachedPages(chatId), [chatId]);
  return usePagedResource(messagesQuery(chatId), getId);
}

function trimCachedPages(chatId: string): void {
  updateQuery(messagesQuery(chatId), ({ pages, pageParams }) => ({
    pages: pages.slice(0, KEPT_PAGE_COUNT),
    pageParams: pageParams.slice(0, KEPT_PAGE_COUNT),
  }));
}

export function addCachedMessage(message: ChatMessage): void {
  updateQuery(messagesQuery(message.chatId), data => ({
    ...data,
    pages: data.pages.map((page, index) => {
      const items = [
        message,
        ...page.items.filter(({ id }) => id !== message.id),
      ];
      items.sort((first, second) => second.sequence - first.sequence);
      return index === 0 ? { ...page, items } : page;
    }),
  }));
}

/** Restarts the history from its newest page. */
export function resetMessages(chatId: string): void {
  const history = getQuery(messagesQuery(chatId));
  resetQueries(query => query === history);
}

export function enqueueMessage(chatId: string, content: MessageContent): void {
  enqueueWrite({
    type: 'message',
    chatId,
    clientMessageId: createUuid(),
    ...content,
  });
}

/** The chat's messages in the outbox, oldest first. */
export function useOutgoingMessages(
  chatId: string,
): OutboxEntry<MessageWrite>[] {
  return useOutbox(
    useShallow(({ entries }) =>
      entries
        .filter(entry => isEntryOfType(entry, 'message'))
        .filter(({ write }) => write.chatId === chatId),
    ),
  );
}
