import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

export function useAddNoteAction(placeId: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('place.notes.add'),
    requiresNetwork: true,
    onPress: () => navigation.navigate('AddNote', { placeId }),
  };
}
