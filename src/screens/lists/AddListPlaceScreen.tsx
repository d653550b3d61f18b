import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { PlacePicker } from '../../components/place/PlacePicker';
import { useSetListPlace } from '../../hooks/queries/lists';

type Props = StaticScreenProps<{ listId: string }>;

export function AddListPlaceScreen({ route }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setListPlace = useSetListPlace();

  function addPlace({ id: placeId }: { id: string }) {
    setListPlace.mutate(
      { listId: route.params.listId, placeId, hasPlace: true },
      // A second tap's answer can arrive after the first has left this screen.
      { onSuccess: () => navigation.isFocused() && navigation.goBack() },
    );
  }

  return (
    <Screen title={t('lists.addPlace')}>
      <PlacePicker onPick={addPlace} />
    </Screen>
  );
}
