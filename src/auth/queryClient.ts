import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { getErrorCode, getErrorMessage, isRetryableError } from '../api/errors';
import { showToast } from '../stores/toasts';
import { reportRequestError } from './connectivity';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isPersisted` keeps the query readable after an offline restart. */
    queryMeta: { isPersisted?: boolean };
    /** A failed mutation shows a toast, except for the error codes that its screen handles. */
    mutationMeta: { handledErrors?: 'all' | ReturnType<typeof getErrorCode>[] };
  }
}

const FAILED_QUERY_REFETCH_INTERVAL_MS = 20_000;

export const CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60_000;

/** Spread into the options of a query that stays readable offline. */
export const PERSISTED_QUERY = {
  meta: { isPersisted: true },
  gcTime: CACHE_MAX_AGE_MS,
};

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30_000,
        retry: (failureCount, error) =>
          failureCount < 1 && isRetryableError(error),
        // Catches up after a failure that did not take the app offline, such as a database outage.
        refetchInterval: ({ state }) =>
          isRetryableError(state.error) && FAILED_QUERY_REFETCH_INTERVAL_MS,
      },
      // Only uploads are queued. Any other write fails at once instead of waiting for a network.
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({ onError: reportRequestError }),
    mutationCache: new MutationCache({
      onError: (error, _variables, _context, mutation) => {
        reportRequestError(error);
        const handledErrors = mutation.meta?.handledErrors ?? [];
        if (
          handledErrors !== 'all' &&
          !handledErrors.includes(getErrorCode(error))
        ) {
          showToast({ kind: 'error', message: getErrorMessage(error) });
        }
      },
    }),
  });
}
