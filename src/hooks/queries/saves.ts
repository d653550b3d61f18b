import { useNavigation } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  listOfflinePlaces,
  listUserPlaces,
  type OfflineSection,
  type PlaceSummary,
} from '../../api/generated';
import { readData } from '../../api/httpClient';
import { useSessionStore } from '../../auth/sessionStore';
import { MAX_PAGE_SIZE } from '../../config/limits';
import { revalidatePage } from '../../data/conditionalRequests';
import { defineIncrementalQuery } from '../../data/incrementalQueries';
import { definePagedQuery, type Definition } from '../../data/resources';
import { enqueueWrite } from '../../outbox/actions';
import { showToast } from '../../stores/toasts';
import { getId, usePagedResource } from '../useResource';

export const OWN_PLACE_SECTIONS: OfflineSection[] = [
  'saved',
  'noted',
  'private',
  'public',
];

const defineSection = (section: OfflineSection): Definition => ({
  type: section === 'private' || section === 'public' ? 'own_places' : 'saves',
  name: section,
  refresh: 'event',
  isStored: true,
});

async function requestSection(
  section: OfflineSection,
  id: string[] | undefined,
  signal: AbortSignal,
) {
  const request = { query: { section, id }, signal };
  const page = await (id
    ? readData(listOfflinePlaces(request))
    : revalidatePage(defineSection(section), options =>
        listOfflinePlaces({ ...request, ...options }),
      ));
  // The outbox's patches find the page by its `section`.
  return { data: { ...page, section } };
}

function isNewerPlace(first: PlaceSummary, second: PlaceSummary): boolean {
  const differenceMs =
    Date.parse(first.createdAt) - Date.parse(second.createdAt);
  return differenceMs === 0 ? first.id > second.id : differenceMs > 0;
}

/**
 * Newest first. The first page holds a whole section of My Map, so that it can be sorted and
 * clustered offline. Only `public` has further pages.
 */
export function myPlacesQuery(section: OfflineSection) {
  const definition = defineSection(section);
  if (section === 'private') {
    return defineIncrementalQuery<PlaceSummary>({
      ...definition,
      request: (ids, signal) => requestSection(section, ids, signal),
      isBefore: isNewerPlace,
    });
  }
  return definePagedQuery<PlaceSummary>({
    ...definition,
    request: (cursor, signal) =>
      cursor
        ? listUserPlaces({
            path: { user_id: useSessionStore.getState().session!.account.id },
            query: { cursor, limit: MAX_PAGE_SIZE },
            signal,
          })
        : requestSection(section, undefined, signal),
  });
}

export function useMyMapPlaces(section: 'saved' | 'private' | 'noted') {
  return usePagedResource(myPlacesQuery(section), getId);
}

type SaveOptions = { onFirstSave?(): void };

/** Takes the place as it is before the toggle. A visited place stays on the map. */
export function useToggleSave({ onFirstSave }: SaveOptions = {}): (
  place: PlaceSummary,
) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return place => {
    if (place.saveKind === 'been') {
      showToast({ kind: 'info', message: t('saves.alreadyVisited') });
      return;
    }
    const write = {
      type: 'save',
      place,
      isSaved: place.saveKind === null,
    } as const;
    const showResult = () =>
      showToast({
        message: t(write.isSaved ? 'saves.added' : 'saves.removed'),
        action: {
          label: t('common.undo'),
          onPress: () => enqueueWrite({ ...write, isSaved: !write.isSaved }),
        },
      });
    if (!onlineManager.isOnline()) {
      enqueueWrite(write);
      showResult();
      return;
    }
    // Online, the toast waits for the server, which may refuse the save at its limit.
    enqueueWrite(write, ({ isFirstSave }) => {
      showResult();
      if (isFirstSave && navigation.isFocused()) {
        onFirstSave?.();
      }
    });
  };
}
