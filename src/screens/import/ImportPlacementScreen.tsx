import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '../../components/common/QueryFallback';
import { loadNextPage } from '../../components/common/PagedList';
import { Screen } from '../../components/layout/Screen';
import {
  useLocatePlace,
  useUnlocatedCount,
  useUnlocatedPlaces,
} from '../../hooks/queries/imports';
import { PlacementEditor } from './components/PlacementEditor';
import { setDraftLocation } from './importDraft';
import { useReview } from './useReview';

type Props = StaticScreenProps<{
  /** `draft` edits the unconfirmed import, and `account` the stored unlocated places. */
  source: 'draft' | 'account';
  startIndex: number;
}>;

/** Opens each unlocated place in turn, and closes after the last. */
export function ImportPlacementScreen({ route }: Props) {
  const { source, startIndex } = route.params;
  return source === 'draft' ? (
    <DraftPlacement startIndex={startIndex} />
  ) : (
    <AccountPlacement startIndex={startIndex} />
  );
}

function DraftPlacement({ startIndex }: { startIndex: number }) {
  const { review } = useReview();
  const [places] = useState(review.unlocated);
  const [index, setIndex] = useState(startIndex);
  const [isFinished, setIsFinished] = useState(false);
  const place = places[index];
  const showNext = () =>
    index + 1 < places.length ? setIndex(index + 1) : setIsFinished(true);

  return (
    place && (
      <PlacementEditor
        place={{ ...place, id: place.fingerprint }}
        index={index}
        isFinished={isFinished}
        totalCount={places.length}
        onSkip={showNext}
        onSave={location => {
          setDraftLocation(place.fingerprint, location);
          showNext();
        }}
      />
    )
  );
}

function AccountPlacement({ startIndex }: { startIndex: number }) {
  const { t } = useTranslation();
  const query = useUnlocatedPlaces();
  const remainingCount = useUnlocatedCount();
  const locating = useLocatePlace();
  // A saved place leaves the query's data, so places are queued as they first appear.
  const [places, setPlaces] = useState(query.data ?? []);
  const [totalCount, setTotalCount] = useState(remainingCount);
  const [index, setIndex] = useState(startIndex);
  const [isFinished, setIsFinished] = useState(false);
  const place = places[index];

  useEffect(() => {
    setPlaces(current => {
      const ids = new Set(current.map(({ id }) => id));
      const added = query.data?.filter(({ id }) => !ids.has(id)) ?? [];
      return added.length > 0 ? [...current, ...added] : current;
    });
    setTotalCount(current => Math.max(current, remainingCount));
  }, [query.data, remainingCount]);
  useEffect(() => {
    if (index + 2 >= places.length) {
      loadNextPage(query);
    }
  }, [index, places, query]);

  const showNext = () =>
    index + 1 < places.length || query.hasNextPage
      ? setIndex(index + 1)
      : setIsFinished(true);

  return place ? (
    <PlacementEditor
      place={place}
      index={index}
      isFinished={isFinished}
      totalCount={Math.max(totalCount, places.length)}
      isSaving={locating.isPending}
      requiresNetwork
      onSkip={showNext}
      onSave={location =>
        locating.mutate({ id: place.id, location }, { onSuccess: showNext })
      }
    />
  ) : (
    <Screen title={t('imports.groupTitles.unlocated')}>
      <QueryFallback query={query} />
    </Screen>
  );
}
