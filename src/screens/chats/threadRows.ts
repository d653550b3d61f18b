import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';

import type { ChatMessage, UserSummary } from '../../api/generated';
import type {
  MessageContent,
  MessageWrite,
  OutboxEntry,
} from '../../outbox/writes';
import { formatMeetupLine, getCardKind } from '../../components/chat/chatText';

const MAX_GROUP_GAP_MIN = 5;

export type CardKind = 'list' | 'plan' | 'meetup';

/** `id` is null once the subject is deleted. */
export type MessageCard = {
  kind: CardKind;
  id: string | null;
  linkToken?: string | null;
};

type ThreadMessage = MessageContent & {
  /** The same before and after the server has stored the message. */
  id: string;
  sender: UserSummary | null;
  /** Set for a line about the chat's meetup, which belongs to no group. */
  meetupLine?: string | null;
  card?: MessageCard | null;
  sentAt: Date;
  messageId?: string;
  /** Set for the viewer's own message that a moderator hid. */
  hiddenReason?: string | null;
  outgoing?: OutboxEntry<MessageWrite>;
};

/** A group is one sender's consecutive messages, close together in time. */
export type ThreadRow = ThreadMessage & {
  isOwn: boolean;
  isLatest: boolean;
  isFirstOfDay: boolean;
  isFirstOfGroup: boolean;
  isLastOfGroup: boolean;
};

/** Whether the history holds the outgoing message, or has moved past it. */
export function isInHistory(
  { write }: OutboxEntry<MessageWrite>,
  history: ChatMessage[],
): boolean {
  return history.some(
    message =>
      message.clientMessageId === write.clientMessageId ||
      message.sequence >= (write.sequence ?? Infinity),
  );
}

function getCard(message: ChatMessage): MessageCard | null {
  const kind = getCardKind(message);
  return (
    kind && {
      kind,
      id: message[`${kind}Id`] ?? null,
      linkToken: message.linkToken,
    }
  );
}

function isSameGroup(older?: ThreadMessage, newer?: ThreadMessage): boolean {
  return (
    !!older &&
    !!newer &&
    !older.meetupLine &&
    !newer.meetupLine &&
    older.sender?.id === newer.sender?.id &&
    isSameDay(older.sentAt, newer.sentAt) &&
    differenceInMinutes(newer.sentAt, older.sentAt) < MAX_GROUP_GAP_MIN
  );
}

/** `history` and the result are newest first; `outbox` is oldest first. */
export function buildThreadRows(
  history: ChatMessage[],
  outbox: OutboxEntry<MessageWrite>[],
  account: UserSummary,
): ThreadRow[] {
  const messages: ThreadMessage[] = [
    ...outbox
      .filter(outgoing => !isInHistory(outgoing, history))
      .reverse()
      .map(outgoing => ({
        id: `${account.id}:${outgoing.write.clientMessageId}`,
        sender: account,
        text: outgoing.write.text,
        place: outgoing.write.place,
        sentAt: new Date(outgoing.submittedAtMs),
        outgoing,
      })),
    ...history.map(message => ({
      id: `${message.sender?.id}:${message.clientMessageId}`,
      sender: message.sender,
      text: message.text,
      place: message.place,
      card: getCard(message),
      meetupLine: formatMeetupLine(message, Date.now()),
      sentAt: new Date(message.sentAt),
      messageId: message.id,
      hiddenReason: message.hiddenReason,
    })),
  ];

  return messages.map((message, index) => {
    const older = messages[index + 1];
    return {
      ...message,
      isOwn: message.sender?.id === account.id,
      isLatest: index === 0,
      isFirstOfDay: !older || !isSameDay(older.sentAt, message.sentAt),
      isFirstOfGroup: !isSameGroup(older, message),
      isLastOfGroup: !isSameGroup(message, messages[index - 1]),
    };
  });
}
