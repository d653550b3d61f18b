import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { v4 as createUuid } from 'uuid';

import {
  createMessage,
  createShareLink,
  dismissChat,
  getChat,
  getChatCounts,
  listChats,
  listClosedChats,
  markChatRead,
  openDirectChat,
  type ChatScope,
  type ChatSummary,
} from '../../api/generated';
import { listCachedRecords, writeQuery } from '../../data/cache';
import { invalidateResource } from '../../data/changes';
import { createRecordGuard } from '../../data/records';
import { definePagedQuery, defineQuery, DETAIL } from '../../data/resources';
import { getId, usePagedResource, useResource } from '../useResource';
import { useResourceMutation } from '../useResourceMutation';

export const chatsQuery = (scope: ChatScope) =>
  definePagedQuery({
    type: 'chat',
    name: scope,
    refresh: 'event',
    isStored: true,
    request: (cursor, signal) =>
      listChats({ query: { scope, cursor }, signal }),
  });

export const chatQuery = (chatId: string) =>
  defineQuery({
    type: 'chat',
    id: chatId,
    name: DETAIL,
    refresh: 'event',
    isStored: true,
    request: signal => getChat({ path: { chat_id: chatId }, signal }),
  });

export function useChats(scope: ChatScope) {
  return usePagedResource(chatsQuery(scope), getId);
}

export function useChat(chatId: string) {
  return useResource({
    ...chatQuery(chatId),
    placeholderData: () =>
      listCachedRecords(createRecordGuard<ChatSummary>(chatId, 'isRequest'))[0],
  });
}

export function useChatCounts() {
  return useResource(
    defineQuery({
      type: 'chat',
      name: 'counts',
      refresh: 'event',
      isStored: true,
      request: signal => getChatCounts({ signal }),
    }),
  );
}

/** The direct chats whose other user wrote and then blocked the viewer. */
export function useClosedChats() {
  return usePagedResource(
    definePagedQuery({
      type: 'chat',
      name: 'closed',
      refresh: 'event',
      request: (cursor, signal) =>
        listClosedChats({ query: { cursor }, signal }),
    }),
    getId,
  );
}

export function useDismissChat() {
  return useResourceMutation({
    request: (chatId: string) => dismissChat({ path: { chat_id: chatId } }),
    changes: id => [{ type: 'chat', id }],
  });
}

export function useUnreadChatCount(): number {
  return useChatCounts().data?.unreadChatCount ?? 0;
}

/** `mutate(userId)` opens the chat with that user; `replace` puts it in place of the screen. */
export function useOpenDirectChat(action: 'push' | 'replace' = 'push') {
  const navigation = useNavigation();
  return useResourceMutation({
    request: (userId: string) => openDirectChat({ body: { userId } }),
    changes: [],
    onSuccess: chat => {
      writeQuery(chatQuery(chat.id), chat);
      // The response to a second tap arrives after the first has closed this screen.
      if (navigation.isFocused()) {
        navigation.dispatch(StackActions[action]('Chat', { chatId: chat.id }));
      }
    },
  });
}

export function useMarkChatRead(chatId: string) {
  return useResourceMutation({
    request: (sequence: number) =>
      markChatRead({ path: { chat_id: chatId }, body: { sequence } }),
    changes: [{ type: 'chat', id: chatId }],
    handledErrors: 'all',
  });
}

export type ChatRecipient = { chatId: string } | { userId: string };

export type CardSubject =
  | { placeId: string }
  | { listId: string }
  | { planId: string }
  | { meetupId: string };

/** A plan is visible only to its owner or list members, so its card needs a share link. */
async function buildCardBody(subject: CardSubject) {
  if (!('planId' in subject)) {
    return subject;
  }
  const { data } = await createShareLink({
    body: { targetType: 'plan', targetId: subject.planId },
  });
  return { ...subject, linkToken: data.token };
}

/** `mutate(recipient)` resolves to the message's receipt. A retry sends no second card. */
export function useSendCard(subject: CardSubject) {
  const messageIdsRef = useRef<Record<string, string>>({});
  return useResourceMutation({
    async request(recipient: ChatRecipient) {
      const chatId =
        'chatId' in recipient
          ? recipient.chatId
          : (await openDirectChat({ body: recipient })).data.id;
      const clientMessageId = (messageIdsRef.current[chatId] ??= createUuid());
      return createMessage({
        path: { chat_id: chatId },
        body: { clientMessageId, ...(await buildCardBody(subject)) },
      });
    },
    changes: [],
    onSuccess: ({ chatId: id }) => {
      invalidateResource({ type: 'chat', id }, { type: 'messages', id });
    },
  });
}
