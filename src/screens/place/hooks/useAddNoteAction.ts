import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MAX_NOTES_PER_PLACE } from '../../../config/limits';
import { usePlace } from '../../../hooks/queries/places';
import { showToast } from '../../../stores/toasts';

/** Opens the form, or shows a toast if the user has `MAX_NOTES_PER_PLACE` notes. */
export function useAddNoteAction(placeId: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ownNoteCount = usePlace(placeId).data?.ownNoteCount ?? 0;

  return {
    label: t('place.notes.add'),
    requiresNetwork: true,
    onPress: () =>
      ownNoteCount < MAX_NOTES_PER_PLACE
        ? navigation.navigate('AddNote', { placeId })
        : showToast({ kind: 'info', message: t('errors.note_limit_reached') }),
  };
}
