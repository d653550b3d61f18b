import { useTranslation } from 'react-i18next';

import type { PlaceSummary } from '../../../api/generated';
import { Button } from '../../../components/common/Button';
import { useNative } from '../../../native/NativeCapabilities';
import { showOpenFailure } from '../showOpenFailure';

type Props = { place: PlaceSummary };

/** For a place that is still in the outbox, which cannot be checked in to yet. */
export function WaitingPlaceActions({ place }: Props) {
  const { t } = useTranslation();
  const { sharing } = useNative();
  return (
    <Button
      icon="navigate"
      label={t('place.directions')}
      onPress={() =>
        sharing.openDirections(place, place.title).catch(showOpenFailure)
      }
    />
  );
}
