import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PlaceMultiPicker } from '../../components/place/PlaceMultiPicker';
import { MAX_LIST_PLACE_COUNT } from '../../config/limits';
import { useAddListPlaces, useListEntries } from '../../hooks/queries/lists';
import { useAllPages } from '../../hooks/useResource';

type Props = StaticScreenProps<{ listId: string }>;

export function AddListPlaceScreen({ route }: Props) {
  const { listId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addPlaces = useAddListPlaces();
  const entries = useListEntries(listId);
  useAllPages(entries);
  const existingIds = entries.data?.map(entry => entry.place.id) ?? [];

  return (
    <PlaceMultiPicker
      title={t('lists.addPlaces')}
      existingIds={existingIds}
      existingLabel={t('lists.alreadyAdded')}
      maxCount={MAX_LIST_PLACE_COUNT - existingIds.length}
      limitMessage={t('errors.list_place_limit_reached')}
      isSubmitting={addPlaces.isPending}
      onSubmit={placeIds =>
        addPlaces.mutate({ listId, placeIds }, { onSuccess: navigation.goBack })
      }
    />
  );
}
