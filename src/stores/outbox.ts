import { v4 as createUuid } from 'uuid';

import type { ErrorCode } from '../api/errors';
import type { MessagePlace } from '../api/generated';
import { createPersistedAccountStore } from './accountStores';

export type MessageContent = {
  text: string | null;
  place: MessagePlace | null;
};

/** One of the user's own messages, until the chat's history holds it. */
export type OutgoingMessage = MessageContent & {
  clientMessageId: string;
  chatId: string;
  status: 'sending' | 'sent' | 'failed';
  attemptedAtMs: number;
  /** Set once `sent`. */
  sequence?: number;
  /** Set once `failed`. */
  errorCode?: ErrorCode;
};

/** Oldest first. */
export const useOutbox = createPersistedAccountStore<{
  messages: OutgoingMessage[];
}>('outbox', { messages: [] });

export function enqueueMessage(chatId: string, content: MessageContent): void {
  const message: OutgoingMessage = {
    ...content,
    clientMessageId: createUuid(),
    chatId,
    status: 'sending',
    attemptedAtMs: Date.now(),
  };
  useOutbox.setState(({ messages }) => ({ messages: [...messages, message] }));
}

export function updateOutgoingMessage(
  clientMessageId: string,
  changes: Partial<OutgoingMessage>,
): void {
  useOutbox.setState(({ messages }) => ({
    messages: messages.map(message =>
      message.clientMessageId === clientMessageId
        ? { ...message, ...changes }
        : message,
    ),
  }));
}

/** The id stays the same, so the server stores the message once even if the first try arrived. */
export function retryOutgoingMessage(clientMessageId: string): void {
  updateOutgoingMessage(clientMessageId, {
    status: 'sending',
    attemptedAtMs: Date.now(),
  });
}

export function removeOutgoingMessage(clientMessageId: string): void {
  useOutbox.setState(({ messages }) => ({
    messages: messages.filter(
      message => message.clientMessageId !== clientMessageId,
    ),
  }));
}
