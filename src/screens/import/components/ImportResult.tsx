import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportSummary } from '../../../api/generated';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { UnlocatedPlacesRow } from '../../../components/place/UnlocatedPlacesRow';
import { PANEL_FRACTION } from '../../../components/sheets/Panel';
import { useMapNavigation } from '../../../hooks/useMapNavigation';
import type { Review } from '../review';
import { ImportedPlaceRow } from './ImportedPlaceRow';
import { ImportHeading } from './ImportHeading';
import { ImportIllustration } from './ImportIllustration';
import { ImportMap } from './ImportMap';
import { UndoSheet } from './UndoSheet';

const MAX_ROW_COUNT = 5;

type Props = {
  summary: ImportSummary;
  places: Review['ready'];
  onUndone(): void;
};

export function ImportResult({ summary, places, onUndone }: Props) {
  const { t } = useTranslation();
  const { showMap } = useMapNavigation();
  const [isUndoing, setIsUndoing] = useState(false);

  function showPlaces() {
    const focus = { positions: places, coveredFraction: PANEL_FRACTION };
    showMap(
      { type: 'myMap', tab: 'private' },
      places.length > 0 ? focus : undefined,
    );
  }

  return (
    <Screen
      title={t('imports.title')}
      footer={
        <>
          <Button
            icon="map-outline"
            label={t('imports.showOnMap')}
            onPress={showPlaces}
          />
          <Button
            variant="plain"
            label={t('imports.undoImport')}
            requiresNetwork
            onPress={() => setIsUndoing(true)}
          />
        </>
      }
    >
      <ScrollBody>
        {places.length > 0 ? (
          <ImportMap places={places} />
        ) : (
          <ImportIllustration />
        )}
        <ImportHeading
          title={t('imports.done', { count: summary.placeCount })}
          message={t('imports.doneMessage')}
        />
        <UnlocatedPlacesRow />
        <View>
          {places.slice(0, MAX_ROW_COUNT).map(place => (
            <ImportedPlaceRow key={place.fingerprint} place={place} />
          ))}
        </View>
        {places.length > MAX_ROW_COUNT && (
          <AppText variant="small" tone="textSecondary">
            {t('imports.andMore', { count: places.length - MAX_ROW_COUNT })}
          </AppText>
        )}
      </ScrollBody>
      <UndoSheet
        importId={isUndoing ? summary.id : null}
        onClose={() => setIsUndoing(false)}
        onUndone={onUndone}
      />
    </Screen>
  );
}
