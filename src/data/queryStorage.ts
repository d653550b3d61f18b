/** Stores the queries whose policy has `isStored`, in one storage item per resource type. */
import { dehydrate, hydrate, type Query } from '@tanstack/react-query';

import type { KeyValueStorage } from '../native/storage';
import { listQueries } from './cache';
import { queryClient } from './queryClient';
import type { ResourceType } from './resources';

/** Increment it when a stored response changes shape. Items of another version are ignored. */
const FORMAT_VERSION = 2;
const WRITE_DELAY_MS = 250;
const INDEX_KEY = 'queryTypes';

const getItemKey = (type: ResourceType) => `queries:${type}`;

async function listStoredTypes(
  storage: KeyValueStorage,
): Promise<ResourceType[]> {
  return JSON.parse((await storage.getItem(INDEX_KEY)) ?? '[]');
}

export async function restoreQueries(storage: KeyValueStorage): Promise<void> {
  const types = await listStoredTypes(storage);
  // An unreadable item is a cache miss.
  await Promise.allSettled(
    types.map(async type => {
      const item = JSON.parse(
        (await storage.getItem(getItemKey(type))) ?? '{}',
      );
      if (item.version === FORMAT_VERSION) {
        hydrate(queryClient, item.state, {
          defaultOptions: { queries: { gcTime: Infinity } },
        });
      }
    }),
  );
}

export async function deleteStoredQueries(
  storage: KeyValueStorage,
): Promise<void> {
  const types = await listStoredTypes(storage);
  await Promise.all(types.map(type => storage.removeItem(getItemKey(type))));
}

function serializeQueries(type: ResourceType): string {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateMutation: () => false,
    shouldDehydrateQuery: ({ meta, queryKey, state }) =>
      !!meta?.isStored && queryKey[0] === type && state.data !== undefined,
  });
  // After a failed refetch, the state holds both the error and the previous data.
  const successState = {
    status: 'success',
    error: null,
    fetchFailureReason: null,
  };
  return JSON.stringify({
    version: FORMAT_VERSION,
    state: {
      queries: queries.map(query => ({
        ...query,
        state: {
          ...query.state,
          ...successState,
          // The first connection after a start invalidates the `event` queries.
          isInvalidated: query.meta?.refresh === 'poll',
        },
      })),
    },
  });
}

/** Writes changed responses while `isSignedIn`. Returns the function that stops it. */
export function startStoringQueries(
  storage: KeyValueStorage,
  isSignedIn: () => boolean,
): () => void {
  // The cache holds only restored responses at this point, which need no second write.
  const storedData = new WeakMap<Query, unknown>(
    listQueries().map(query => [query, query.state.data]),
  );
  const changedTypes = new Set<ResourceType>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function writeChangedTypes() {
    const storedTypes = await listStoredTypes(storage);
    const types = [...changedTypes];
    changedTypes.clear();
    timer = undefined;
    if (isSignedIn()) {
      const index = JSON.stringify([...new Set([...storedTypes, ...types])]);
      await Promise.allSettled([
        storage.setItem(INDEX_KEY, index),
        ...types.map(type =>
          storage.setItem(getItemKey(type), serializeQueries(type)),
        ),
      ]);
    }
  }

  const unsubscribe = queryClient.getQueryCache().subscribe(event => {
    const query: Query = event.query;
    const data = event.type === 'removed' ? undefined : query.state.data;
    if (query.meta?.isStored && data !== storedData.get(query)) {
      storedData.set(query, data);
      changedTypes.add(query.queryKey[0]);
      timer ??= setTimeout(writeChangedTypes, WRITE_DELAY_MS);
    }
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
