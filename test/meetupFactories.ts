import type { ListDetail, ListEntry, MeetupDetail } from '../src/api/generated';
import { buildAccount, buildPlace, buildUser } from './factories';

export function buildMeetup(
  overrides: Partial<MeetupDetail> = {},
): MeetupDetail {
  return {
    id: 'meetup-walk',
    title: 'Photo walk',
    status: 'upcoming',
    startsAt: '2027-01-13T18:00:00+01:00',
    endsAt: '2027-01-13T20:00:00+01:00',
    timeZone: 'Europe/Rome',
    audience: 'public',
    place: buildPlace(),
    location: { title: 'River bridge', lat: 43.7696, lng: 11.2558 },
    listId: null,
    invitationStatus: null,
    isJoinable: true,
    hiddenReason: null,
    host: buildUser(),
    chatId: null,
    attendeeCount: 1,
    attendeePreview: [buildUser()],
    ...overrides,
  };
}

export function buildList(overrides: Partial<ListDetail> = {}): ListDetail {
  return {
    id: 'list-dinner',
    name: 'Saturday dinner',
    ownerId: buildUser().id,
    chatId: 'chat-dinner',
    planId: null,
    members: [buildUser(), buildAccount()],
    memberCount: 2,
    placeCount: 2,
    coverPhotoKeys: [],
    ...overrides,
  };
}

export function buildEntry(title: string, voteCount: number): ListEntry {
  return {
    listId: 'list-dinner',
    place: buildPlace({ id: title, title }),
    addedBy: buildUser(),
    voteCount,
    hasVoted: false,
  };
}
