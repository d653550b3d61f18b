import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

import type { ChatMessage, ChatSummary } from '../../api/generated';
import { formatMeetupStart } from '../meetup/meetupTime';
import { i18n } from '../../i18n';
import { formatClockTime, formatDate } from '../../i18n/format';

export function getChatName(chat: ChatSummary): string {
  return chat.peer?.displayName ?? chat.title ?? i18n.t('chats.untitledMeetup');
}

/** The text of a line about the chat's meetup, or null for a user's message. */
export function formatMeetupLine(
  { kind, meetupTime }: ChatMessage,
  nowMs: number,
): string | null {
  if (meetupTime) {
    return i18n.t('chats.meetupMoved', {
      start: formatMeetupStart(meetupTime.startsAt, nowMs),
      end: formatClockTime(meetupTime.endsAt),
    });
  }
  return kind === 'meetup_cancelled' ? i18n.t('chats.meetupCancelled') : null;
}

/** The kind of a message whose card is loaded by its id, or null. */
export function getCardKind({ kind }: ChatMessage) {
  return kind === 'list' || kind === 'plan' || kind === 'meetup' ? kind : null;
}

export function formatPreview(chat: ChatSummary, accountId: string): string {
  if (!chat.lastMessage) {
    return i18n.t('chats.noMessages');
  }
  const { sender, text, place } = chat.lastMessage;
  const meetupLine = formatMeetupLine(chat.lastMessage, Date.now());
  if (meetupLine || !sender) {
    return meetupLine ?? '';
  }
  const placeText = place
    ? i18n.t('chats.placePreview', { title: place.title })
    : i18n.t('chats.unavailablePlacePreview');
  const cardKind = getCardKind(chat.lastMessage);
  const cardText = cardKind
    ? i18n.t(`chats.cards.${cardKind}.preview`)
    : placeText;
  const content = text?.replace(/\s+/g, ' ') ?? cardText;
  if (sender.id === chat.peer?.id) {
    return content;
  }
  const name =
    sender.id === accountId ? i18n.t('common.you') : sender.displayName;
  return i18n.t('chats.senderPreview', { name, content });
}

export function formatDay(date: Date): string {
  if (isToday(date)) {
    return i18n.t('chats.today');
  }
  return isYesterday(date) ? i18n.t('chats.yesterday') : formatDate(date);
}
