import type {
  ChatMessage,
  ChatSummary,
  Problem,
  ServerEvent,
} from '../src/api/generated';
import { buildUser } from './factories';

export const CHAT_ID = 'chat-1';

export function buildMessage(
  sequence: number,
  overrides: Partial<ChatMessage> = {},
): ChatMessage {
  return {
    id: `message-${sequence}`,
    chatId: CHAT_ID,
    clientMessageId: `client-${sequence}`,
    sequence,
    sender: buildUser(),
    kind: 'text',
    text: `Text ${sequence}`,
    place: null,
    meetupTime: null,
    hiddenReason: null,
    sentAt: '2027-01-13T12:00:00Z',
    ...overrides,
  };
}

export function buildChat(overrides: Partial<ChatSummary> = {}): ChatSummary {
  return {
    id: CHAT_ID,
    kind: 'direct',
    title: null,
    meetupId: null,
    peer: buildUser(),
    memberCount: 2,
    isRequest: false,
    sendRestriction: null,
    unreadCount: 0,
    lastMessage: buildMessage(1),
    updatedAt: '2027-01-13T12:00:00Z',
    ...overrides,
  };
}

export function buildErrorEvent(
  code: Problem['code'],
  clientMessageId: string | null = null,
): ServerEvent {
  const problem = { status: 400, code, title: code, detail: code };
  return { type: 'error', problem, chatId: CHAT_ID, clientMessageId };
}
