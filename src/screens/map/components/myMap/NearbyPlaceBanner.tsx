import { useMemo } from 'react';

import {
  CapturePrompt,
  useCapturablePlace,
} from '../../../../components/place/CapturePrompt';
import { useMyMapPlaces } from '../../../../hooks/queries/saves';
import { useRoundedPosition } from '../../../../hooks/useLocation';
import { createPersistedAccountStore } from '../../../../stores/accountStores';
import { calculateDistanceM } from '../../../../utils/geo';

/** Covers the prompt's radius and the error of the rounded position, so that a fix checks few places. */
const CANDIDATE_RADIUS_M = 200;
const MAX_DISMISSED_COUNT = 500;

const useDismissedPrompts = createPersistedAccountStore<{ placeIds: string[] }>(
  'dismissedCapturePrompts',
  { placeIds: [] },
);

export function NearbyPlaceBanner() {
  const places = useMyMapPlaces('private').data;
  const position = useRoundedPosition();
  const dismissedIds = useDismissedPrompts(state => state.placeIds);
  const candidates = useMemo(
    () =>
      (places ?? []).filter(
        place =>
          position &&
          calculateDistanceM(position, place) < CANDIDATE_RADIUS_M &&
          !dismissedIds.includes(place.id),
      ),
    [places, position, dismissedIds],
  );
  const place = useCapturablePlace(candidates);

  return (
    place && (
      <CapturePrompt
        isFloating
        place={place}
        onDismiss={() =>
          useDismissedPrompts.setState({
            placeIds: [...dismissedIds, place.id].slice(-MAX_DISMISSED_COUNT),
          })
        }
      />
    )
  );
}
