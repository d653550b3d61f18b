/** The hooks for writes that need a network. Those that can wait for one go through the outbox. */
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { readData } from '../api/httpClient';
import { patchCache } from '../data/cache';
import { invalidateResource } from '../data/changes';
import { queryClient, type HandledErrors } from '../data/queryClient';
import type { RecordPatch } from '../data/records';
import type { ResourceChange } from '../data/resources';
import { dismissToast, useToastStore } from '../stores/toasts';
import { useMutationPatches } from './usePendingPatch';

type Options<Variables, Data> = {
  request(variables: Variables): Promise<{ data: Data }>;
  /** Also invalidated after a failure, since a write whose response was lost may be stored. */
  changes: ResourceChange[] | ((variables: Variables) => ResourceChange[]);
  onSuccess?(data: Data, variables: Variables): unknown;
  handledErrors?: HandledErrors;
};

function buildMutationOptions<Variables, Data>({
  request,
  changes,
  onSuccess,
  handledErrors,
}: Options<Variables, Data>) {
  return {
    mutationFn: (variables: Variables) => readData(request(variables)),
    onSuccess,
    onSettled: (_data: unknown, _error: unknown, variables: Variables) => {
      invalidateResource(
        ...(Array.isArray(changes) ? changes : changes(variables)),
      );
    },
    meta: { handledErrors, changes: Array.isArray(changes) ? changes : [] },
  };
}

/** Whether a write in progress, such as an import of many batches, invalidates `change` at its end. */
export function isCoveredByMutation({ type, id }: ResourceChange): boolean {
  return queryClient
    .getMutationCache()
    .findAll({ status: 'pending' })
    .flatMap(mutation => mutation.meta?.changes ?? [])
    .some(other => other.type === type && (other.id ?? id) === id);
}

export function useResourceMutation<Variables = void, Data = unknown>(
  options: Options<Variables, Data>,
) {
  const hasFailed = useRef(false);
  return useMutation<Data, Error, Variables>({
    ...buildMutationOptions(options),
    onError: () => {
      hasFailed.current = true;
    },
    // A failure's toast would otherwise outlast a successful retry.
    onMutate: () => {
      const isErrorShown = useToastStore.getState().toast?.kind === 'error';
      if (hasFailed.current && isErrorShown) {
        dismissToast();
      }
      hasFailed.current = false;
    },
  });
}

/** Shows `getPatch` at once, and drops it if the request fails. Requests are sent in order. */
export function useOptimisticMutation<Variables, Data>(
  options: Options<Variables, Data> & {
    getPatch(variables: Variables): RecordPatch;
  },
) {
  const { onSettled, ...mutationOptions } = buildMutationOptions(options);
  return useMutation<Data, Error, Variables, RecordPatch>({
    ...mutationOptions,
    scope: { id: 'optimistic' },
    onMutate: variables => {
      const patch = options.getPatch(variables);
      useMutationPatches.setState(({ patches }) => ({
        patches: [...patches, patch],
      }));
      return patch;
    },
    onSuccess: (data, variables, patch) => {
      patchCache(patch);
      options.onSuccess?.(data, variables);
    },
    onSettled: (data, error, variables, patch) => {
      useMutationPatches.setState(({ patches }) => ({
        patches: patches.filter(other => other !== patch),
      }));
      onSettled(data, error, variables);
    },
  });
}
