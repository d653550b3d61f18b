import type { DataTag, Query } from '@tanstack/react-query';

import { removeEtag } from './conditionalRequests';
import { queryClient } from './queryClient';
import {
  applyPatch,
  listRecords,
  type RecordGuard,
  type RecordPatch,
} from './records';
import type { QueryPolicy, ResourceKey } from './resources';

/** The part of a `defineQuery` or `definePagedQuery` result that identifies its cache entry. */
export type QueryTarget<Data> = {
  queryKey: DataTag<ResourceKey, Data, Error>;
  meta?: QueryPolicy;
  gcTime?: number;
};

export function listQueries(): Query[] {
  return queryClient.getQueryCache().getAll();
}

/** Creates the entry, with its policy, if the cache has none. */
export function getQuery<Data>(target: QueryTarget<Data>): Query {
  const { queryKey, meta, gcTime } = target;
  return queryClient
    .getQueryCache()
    .build<unknown, Error, unknown, ResourceKey>(queryClient, {
      queryKey,
      meta,
      gcTime,
    });
}

/** Stores a response that another request returned. */
export function writeQuery<Data>(
  target: QueryTarget<Data>,
  data: NoInfer<Data>,
): void {
  getQuery(target).setData(data, { manual: true });
}

/** Edits a cached response without changing its `dataUpdatedAt`. */
export function replaceQueryData(query: Query, data: unknown): void {
  const { dataUpdatedAt: updatedAt, isInvalidated } = query.state;
  if (data !== query.state.data) {
    query.setData(removeEtag(data), { manual: true, updatedAt });
    if (isInvalidated) {
      query.invalidate();
    }
  }
}

export function updateQuery<Data>(
  target: QueryTarget<Data>,
  update: (data: Data) => Data,
): void {
  const query = queryClient.getQueryCache().find({ queryKey: target.queryKey });
  if (query?.state.data !== undefined) {
    replaceQueryData(query, update(query.state.data as Data));
  }
}

export function patchCache(patch: RecordPatch): void {
  for (const query of listQueries()) {
    replaceQueryData(query, applyPatch(query.state.data, patch));
  }
}

/** The matching records of every cached response, those of the latest response first. */
export function listCachedRecords<Value extends object>(
  isMatch: RecordGuard<Value>,
): Value[] {
  const responses = listQueries()
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map(query => query.state.data);
  return listRecords(responses, isMatch);
}
