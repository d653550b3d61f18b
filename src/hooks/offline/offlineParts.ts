import type { Query } from '@tanstack/react-query';

import {
  listOfflineChats,
  listOfflineLists,
  listOfflineMeetups,
  listOfflinePlaceDetails,
  listOfflinePlans,
  listOfflineUpcomingMeetups,
  type MeetupDetail,
} from '../../api/generated';
import { MAX_PAGE_SIZE } from '../../config/limits';
import { getQuery, type QueryTarget } from '../../data/cache';
import type { Page, Pages, ResourceType } from '../../data/resources';
import { chatQuery } from '../queries/chats';
import { listEntriesQuery, listQuery } from '../queries/lists';
import {
  LIST_MEETUPS,
  listMeetupsQuery,
  meetupAttendeesQuery,
  meetupQuery,
  PLACE_MEETUPS,
  placeMeetupsQuery,
} from '../queries/meetups';
import { messagesQuery } from '../queries/messages';
import { notesQuery } from '../queries/notes';
import { placeQuery } from '../queries/places';
import { planQuery } from '../queries/plans';

/** A cache entry and the response to store in it. */
export type OfflineResponse = { query: Query; data: unknown };

/** One request that fills the queries of many resources. */
export type OfflinePart = {
  /** The types of those queries. A change of one such resource loads that resource again. */
  types: ResourceType[];
  /** A change of one of these can add any resource to the part, so it loads the whole part. */
  sourceTypes?: ResourceType[];
  /** The names of the collection queries, which have no id, that the part fills. */
  collectionNames?: string[];
  /** An empty `ids` selects the whole part. */
  load(ids: string[]): Promise<OfflineResponse[]>;
};

function buildResponse<Data>(
  target: QueryTarget<Data>,
  data: NoInfer<Data>,
): OfflineResponse {
  return { query: getQuery(target), data };
}

/** Splits `items` into pages, so that a refetch requests as many items as the cache holds. */
function buildPages<Item>({ items, nextCursor }: Page<Item>): Pages<Item> {
  const pageCount = Math.max(1, Math.ceil(items.length / MAX_PAGE_SIZE));
  const pages = Array.from({ length: pageCount }, (_, index) => ({
    items: items.slice(index * MAX_PAGE_SIZE, (index + 1) * MAX_PAGE_SIZE),
    nextCursor,
  }));
  return { pages, pageParams: pages.map(() => null) };
}

/** One response per distinct result of `getParentId`. Meetups without a parent are omitted. */
function buildMeetupResponses(
  meetups: MeetupDetail[],
  getParentId: (meetup: MeetupDetail) => string | null | undefined,
  buildQuery: (parentId: string) => QueryTarget<Pages<MeetupDetail>>,
): OfflineResponse[] {
  const parentIds = new Set(meetups.flatMap(item => getParentId(item) ?? []));
  return [...parentIds].map(parentId => {
    const items = meetups.filter(item => getParentId(item) === parentId);
    return buildResponse(
      buildQuery(parentId),
      buildPages({ items, nextCursor: null }),
    );
  });
}

export const OFFLINE_PARTS: OfflinePart[] = [
  {
    types: ['list'],
    load: async id =>
      (await listOfflineLists({ query: { id } })).data.flatMap(
        ({ detail, entries: items }) => [
          buildResponse(listQuery(detail.id), detail),
          buildResponse(
            listEntriesQuery(detail.id),
            buildPages({ items, nextCursor: null }),
          ),
        ],
      ),
  },
  {
    types: ['plan'],
    load: async id =>
      (await listOfflinePlans({ query: { id } })).data.map(plan =>
        buildResponse(planQuery(plan.id), plan),
      ),
  },
  {
    types: ['meetup'],
    load: async id =>
      (await listOfflineMeetups({ query: { id } })).data.flatMap(
        ({ detail, attendees }) => [
          buildResponse(meetupQuery(detail.id), detail),
          buildResponse(meetupAttendeesQuery(detail.id), buildPages(attendees)),
        ],
      ),
  },
  {
    types: [],
    sourceTypes: ['meetup', 'list', 'place', 'plan'],
    collectionNames: [LIST_MEETUPS, PLACE_MEETUPS],
    load: async () => {
      const { data } = await listOfflineUpcomingMeetups();
      return [
        ...buildMeetupResponses(data, item => item.listId, listMeetupsQuery),
        ...buildMeetupResponses(
          data,
          item => item.place?.id,
          placeMeetupsQuery,
        ),
      ];
    },
  },
  {
    types: ['chat', 'messages'],
    load: async id =>
      (await listOfflineChats({ query: { id } })).data.flatMap(
        ({ detail, messages }) => [
          buildResponse(chatQuery(detail.id), detail),
          buildResponse(messagesQuery(detail.id), buildPages(messages)),
        ],
      ),
  },
  {
    types: ['place', 'own_places'],
    sourceTypes: ['plan'],
    load: async id =>
      (await listOfflinePlaceDetails({ query: { id } })).data.flatMap(
        ({ detail, notes: items }) => [
          buildResponse(placeQuery(detail.id), detail),
          buildResponse(
            notesQuery(detail.id),
            buildPages({ items, nextCursor: null }),
          ),
        ],
      ),
  },
];
