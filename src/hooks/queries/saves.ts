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
import { fetchAllPages, usePagedQuery, type PagedQuery } from './paging';
import { updateCachedPlace } from './placeCache';

const SAVE_MUTATION_KEY = ['save'];

/** Invalidate it after a check-in, which moves a place to Been There. */
export const myMapKey = ['myMap'];

/** The whole section as one page, newest first, so that it can be sorted and clustered offline. */
export function useMyMapPlaces(
  section: MyMapSection,
): PagedQuery<PlaceSummary> {
  return usePagedQuery({
    queryKey: [...myMapKey, section],
    async fetchPage(_cursor, signal) {
      const items = await fetchAllPages(page =>
        listMyMapPlaces({ query: { section, ...page }, signal }),
      );
      return { data: { items, nextCursor: null } };
    },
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
