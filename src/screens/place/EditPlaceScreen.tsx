import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlaceSummary } from '../../api/generated';
import { TextField } from '../../components/common/TextField';
import { FormScreen } from '../../components/layout/FormScreen';
import { FallbackScreen } from '../../components/layout/FallbackScreen';
import { CategoryPicker } from '../../components/place/CategoryPicker';
import { MAX_PLACE_TITLE_LENGTH } from '../../config/limits';
import { usePlaceOrSummary, useUpdatePlace } from '../../hooks/queries/places';
import { isBlankText, isValidText } from '../../utils/text';

type Props = StaticScreenProps<{ placeId: string }>;

export function EditPlaceScreen({ route }: Props) {
  const { query, place } = usePlaceOrSummary(route.params.placeId);
  return place ? (
    <EditPlaceForm place={place} />
  ) : (
    <FallbackScreen query={query} />
  );
}

function EditPlaceForm({ place }: { place: PlaceSummary }) {
  const { t } = useTranslation();
  const update = useUpdatePlace(place.id);
  const [title, setTitle] = useState(place.title);
  const [category, setCategory] = useState(place.category);

  function submitChanges() {
    if (isValidText(title, MAX_PLACE_TITLE_LENGTH)) {
      update.mutate({ title, category });
    }
  }

  return (
    <FormScreen
      title={t('place.edit')}
      submitLabel={t('common.saveChanges')}
      hasChanges={title !== place.title || category !== place.category}
      mutation={update}
      onSubmit={submitChanges}
    >
      <TextField
        label={t('createPlace.title')}
        value={title}
        maxLength={MAX_PLACE_TITLE_LENGTH}
        error={isBlankText(title) && t('createPlace.titleMissing')}
        onChangeText={setTitle}
        returnKeyType="done"
      />
      <CategoryPicker value={category} onChange={setCategory} />
    </FormScreen>
  );
}
