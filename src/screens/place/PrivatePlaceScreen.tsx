import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/common/IconButton';
import { FallbackScreen } from '../../components/layout/FallbackScreen';
import {
  PrivatePlaceEditor,
  type PrivatePlaceFields,
} from '../../components/place/privatePlaceEditor/PrivatePlaceEditor';
import { PANEL_FRACTION } from '../../components/sheets/Panel';
import { usePlaceOrSummary } from '../../hooks/queries/places';
import {
  createPrivatePlace,
  updatePrivatePlace,
  type PrivatePlaceInput,
} from '../../hooks/queries/privatePlaces';
import { useMapNavigation } from '../../hooks/useMapNavigation';
import { showToast } from '../../stores/toasts';
import type { Position } from '../../utils/geo';

type CreationProps = StaticScreenProps<{ position: Position; title?: string }>;

export function PrivatePlaceScreen({ route }: CreationProps) {
  const { position, title = '' } = route.params;
  const { t } = useTranslation();
  const { showMap } = useMapNavigation();

  function showPlace({ lat, lng }: Position) {
    showMap(
      { type: 'myMap', tab: 'private' },
      { positions: [{ lat, lng }], coveredFraction: PANEL_FRACTION },
    );
    showToast({ message: t('privatePlace.created') });
  }

  return (
    <PlaceForm
      heading={t('privatePlace.createHeading')}
      fields={{ title, category: 'other', privateNote: '' }}
      position={position}
      onSave={createPrivatePlace}
      onSaved={showPlace}
    />
  );
}

export function EditPrivatePlaceScreen({
  route,
}: StaticScreenProps<{ placeId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, place } = usePlaceOrSummary(route.params.placeId);
  if (!place) {
    return <FallbackScreen query={query} />;
  }
  const { title, category, lat, lng } = place;
  return (
    <PlaceForm
      heading={t('privatePlace.editHeading')}
      fields={{ title, category, privateNote: place.privateNote ?? '' }}
      position={{ lat, lng }}
      onSave={input => updatePrivatePlace(place, input)}
      onSaved={() => navigation.goBack()}
    />
  );
}

type FormProps = {
  heading: string;
  fields: PrivatePlaceFields;
  position: Position;
  onSave(input: PrivatePlaceInput): void;
  /** Leaves the screen. */
  onSaved(position: Position): void;
};

function PlaceForm({ heading, fields, position, onSave, onSaved }: FormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [savedPosition, setSavedPosition] = useState<Position | null>(null);

  return (
    <PrivatePlaceEditor
      placeKey={heading}
      heading={heading}
      initialFields={fields}
      initialPosition={position}
      isFinished={!!savedPosition}
      onFinished={() => savedPosition && onSaved(savedPosition)}
      isSaving={!!savedPosition}
      renderTopBar={() => (
        <IconButton
          icon="close"
          variant="floating"
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
      )}
      onSave={input => {
        onSave(input);
        setSavedPosition(input);
      }}
    />
  );
}
