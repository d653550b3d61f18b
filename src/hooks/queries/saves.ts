import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../api/errors';
import {
  listMyMapPlaces,
  savePlace,
  unsavePlace,
  type MyMapSection,
  type PlaceSummary,
} from '../../api/generated';
import { readData } from '../../api/httpClient';
import { showToast } from '../../stores/toasts';
import { usePagedQuery, type Page, type PagedQuery } from './paging';
import { updateCachedPlace } from './placeCache';

const MAX_PAGE_SIZE = 100;
const SAVE_MUTATION_KEY = ['save'];

/** Invalidate it after a check-in, which moves a place to Been There. */
export const myMapKey = ['myMap'];

async function fetchAllPages(
  section: MyMapSection,
  signal: AbortSignal,
): Promise<{ data: Page<PlaceSummary> }> {
  const items: PlaceSummary[] = [];
  let cursor: string | null | undefined;
  do {
    const query = { section, cursor, limit: MAX_PAGE_SIZE };
    const page = await readData(listMyMapPlaces({ query, signal }));
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return { data: { items, nextCursor: null } };
}

/** The whole section as one page, newest first, so that it can be sorted and clustered offline. */
export function useMyMapPlaces(
  section: MyMapSection,
): PagedQuery<PlaceSummary> {
  return usePagedQuery({
    queryKey: [...myMapKey, section],
    fetchPage: (_cursor, signal) => fetchAllPages(section, signal),
    isPersisted: true,
  });
}

type SaveUpdate = {
  placeId: string;
  isSaved: boolean;
  /** Replaces the default toast, which offers Undo. Null shows no toast. */
  message?: string | null;
};

type SaveOptions = { onFirstSave?(): void };

/** Optimistic. At the save limit it rolls back and opens the Paywall. */
export function useUpdateSave({ onFirstSave }: SaveOptions = {}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  function setCachedSave(placeId: string, isSaved: boolean) {
    updateCachedPlace(queryClient, placeId, {
      saveKind: isSaved ? 'saved' : null,
    });
  }

  function showResult({ placeId, isSaved, message }: SaveUpdate) {
    if (message === undefined) {
      showToast({
        message: t(isSaved ? 'saves.added' : 'saves.removed'),
        action: {
          label: t('common.undo'),
          onPress: () => mutate({ placeId, isSaved: !isSaved, message: null }),
        },
      });
    } else if (message !== null) {
      showToast({ message });
    }
  }

  const { mutate } = useMutation({
    mutationKey: SAVE_MUTATION_KEY,
    // One scope sends quick taps in order.
    scope: { id: 'save' },
    mutationFn: async ({ placeId, isSaved }: SaveUpdate) => {
      const path = { place_id: placeId };
      if (isSaved) {
        return readData(savePlace({ path }));
      }
      await unsavePlace({ path });
      return { isFirstSave: false };
    },
    onMutate: ({ placeId, isSaved }) => setCachedSave(placeId, isSaved),
    onSuccess: ({ isFirstSave }, update) => {
      showResult(update);
      if (isFirstSave) {
        onFirstSave?.();
      }
    },
    onError: (error, { placeId, isSaved }) => {
      setCachedSave(placeId, !isSaved);
      if (getErrorCode(error) === 'save_limit_reached') {
        navigation.navigate('Paywall', { placeId });
      }
    },
    onSettled: () => {
      // An earlier refetch would overwrite the optimistic state of a queued update.
      if (queryClient.isMutating({ mutationKey: SAVE_MUTATION_KEY }) === 1) {
        // A closed My Map is refetched too, so that its offline copy has this update.
        queryClient.invalidateQueries({
          queryKey: [...myMapKey, 'saved'],
          refetchType: 'all',
        });
      }
    },
    meta: { handledErrors: ['save_limit_reached'] },
  });
  return mutate;
}

/** Takes the place as it is before the toggle. A visited place stays on the map. */
export function useToggleSave(
  options?: SaveOptions,
): (place: PlaceSummary) => void {
  const { t } = useTranslation();
  const updateSave = useUpdateSave(options);

  return ({ id, saveKind }) => {
    if (saveKind === 'been') {
      showToast({ kind: 'info', message: t('saves.alreadyVisited') });
    } else {
      updateSave({ placeId: id, isSaved: saveKind === null });
    }
  };
}
