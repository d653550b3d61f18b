import type {
  NoteSummary,
  PlaceDetail,
  SongSummary,
} from '../src/api/generated';
import { buildPage, buildPlace, buildUser } from './factories';
import { NO_RESPONSE, type FakeResponses } from './fakeApi';

function buildPlaceDetail(overrides: Partial<PlaceDetail> = {}): PlaceDetail {
  return {
    ...buildPlace(),
    areaId: 'area-bridge',
    timeZone: 'Europe/Rome',
    capturedAt: null,
    status: 'active',
    hiddenReason: null,
    lastCheckinDate: null,
    sunsetAt: null,
    nextCheckinAt: null,
    todayCheckin: null,
    galleryPhotoKey: null,
    ownNoteCount: 0,
    ownSongCount: 0,
    ...overrides,
  };
}

export function buildSong(overrides: Partial<SongSummary> = {}): SongSummary {
  return {
    id: 'song-bells',
    title: 'Evening Bells',
    artist: 'River Trio',
    previewUrl: null,
    addedBy: buildUser(),
    heartCount: 0,
    isHearted: false,
    hiddenReason: null,
    createdAt: '2020-01-01T00:00:00Z',
    ...overrides,
  };
}

export function buildNote(overrides: Partial<NoteSummary> = {}): NoteSummary {
  return {
    id: 'note-wall',
    text: 'Take the left wall',
    author: buildUser(),
    isInitial: false,
    hiddenReason: null,
    createdAt: '2020-01-01T00:00:00Z',
    reactions: [],
    ownReaction: null,
    ...overrides,
  };
}

/** The responses for a place without content. */
export function buildPlaceResponses(
  overrides: Partial<PlaceDetail> = {},
): FakeResponses {
  return {
    'GET /places/place-bridge': buildPlaceDetail(overrides),
    'GET /me/active-checkin': NO_RESPONSE,
    'GET /places/place-bridge/checkins/active': [],
    'GET /places/place-bridge/visitor-photos': buildPage([]),
    'GET /places/place-bridge/meetups': buildPage([]),
    'GET /places/place-bridge/songs': buildPage([]),
    'GET /places/place-bridge/notes': buildPage([]),
  };
}

/** The requests that the form of a new place sends while it is filled in and submitted. */
export const PENDING_PLACE_FORM_RESPONSES: FakeResponses = {
  'GET /areas/lookup': NO_RESPONSE,
  'GET /cities/nearest': NO_RESPONSE,
  'GET /places/allowance': NO_RESPONSE,
  'GET /places/duplicates': NO_RESPONSE,
  'POST /photos': NO_RESPONSE,
};
