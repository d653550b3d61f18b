import {
  infiniteQueryOptions,
  queryOptions,
  type InfiniteData,
} from '@tanstack/react-query';

import type { ResourceType as AnnouncedType } from '../api/generated';
import { readData } from '../api/httpClient';

/** The types that the server announces, the public ones, and `device` for the phone's own state. */
export type ResourceType =
  AnnouncedType | 'map' | 'area' | 'ranking' | 'user' | 'search' | 'device';

/** Without `id`, every resource of `type`. */
export type ResourceChange = { type: ResourceType; id?: string };

/** `id` is null for a collection, which any resource of `type` can change. */
export type ResourceKey = readonly [
  type: ResourceType,
  id: string | null,
  name: string,
  parameters: unknown,
];

export type QueryPolicy = {
  /**
   * - `event`: a member's resource, refetched when it is invalidated and after each reconnect.
   * - `poll`: a public resource, also refetched on focus and while its screen is focused.
   * - `manual`: never refetched in the background, so that its rows keep their order.
   */
  refresh: 'event' | 'poll' | 'manual';
  /** Readable after an offline restart. */
  isStored?: boolean;
};

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: ResourceKey;
    queryMeta: QueryPolicy;
  }
}

/** The `name` of the query for the resource itself. Its 404 means that the resource is gone. */
export const DETAIL = 'detail';

/** Short, because each map move creates a query for a new viewport. */
export const VIEWPORT_GC_TIME_MS = 60_000;
/** Components that mount with one screen share one request. */
const POLLED_STALE_TIME_MS = 2_000;

export type Definition = QueryPolicy & {
  type: ResourceType;
  id?: string;
  name: string;
  parameters?: unknown;
  /** How long an unused response that is not stored stays in memory. The default is 5 minutes. */
  gcTimeMs?: number;
};

export type Page<Item> = {
  items: Item[];
  nextCursor: string | null;
  /** Set by `revalidatePage`. */
  etag?: string;
};
export type Pages<Item> = InfiniteData<Page<Item>, string | null>;

export function buildQueryKey(definition: Definition): ResourceKey {
  const { type, id, name, parameters } = definition;
  return [type, id ?? null, name, parameters ?? null];
}

function buildCommonOptions(definition: Definition) {
  const { refresh, isStored } = definition;
  return {
    queryKey: buildQueryKey(definition),
    meta: { refresh, isStored },
    staleTime: refresh === 'poll' ? POLLED_STALE_TIME_MS : Infinity,
    gcTime: isStored ? Infinity : definition.gcTimeMs,
  };
}

export function defineQuery<Data>(
  definition: Definition & {
    request(signal: AbortSignal): Promise<{ data: Data }>;
  },
) {
  return queryOptions({
    ...buildCommonOptions(definition),
    queryFn: ({ signal }) => readData(definition.request(signal)),
  });
}

export function definePagedQuery<Item>(
  definition: Definition & {
    request(
      cursor: string | undefined,
      signal: AbortSignal,
    ): Promise<{ data: Page<Item> }>;
  },
) {
  return infiniteQueryOptions<
    Page<Item>,
    Error,
    Pages<Item>,
    ResourceKey,
    string | null
  >({
    ...buildCommonOptions(definition),
    queryFn: ({ pageParam, signal }) =>
      readData(definition.request(pageParam ?? undefined, signal)),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
  });
}
