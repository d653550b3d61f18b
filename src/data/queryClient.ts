import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import {
  getErrorCode,
  getErrorMessage,
  isRetryableError,
  type ErrorCode,
} from '../api/errors';
import { showToast } from '../stores/toasts';
import { reportRequestError } from './connectivity';
import type { ResourceChange } from './resources';

export type HandledErrors = 'all' | ErrorCode[];

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** A failed mutation shows a toast, except for the error codes that its screen handles. */
      handledErrors?: HandledErrors;
      /** Invalidated when the mutation settles. */
      changes?: ResourceChange[];
    };
  }
}

/** Holds the responses of one account at a time. It is cleared when a session starts or ends. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      retry: (failureCount, error) =>
        failureCount < 1 && isRetryableError(error),
    },
    // Only the outbox waits for a network. Any other write fails at once.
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
