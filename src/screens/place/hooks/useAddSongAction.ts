import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MAX_SONGS_PER_PLACE } from '../../../config/limits';
import { usePlace } from '../../../hooks/queries/places';
import { showToast } from '../../../stores/toasts';

/** Opens the form, or shows a toast if the user has `MAX_SONGS_PER_PLACE` songs. */
export function useAddSongAction(placeId: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ownSongCount = usePlace(placeId).data?.ownSongCount ?? 0;
  const remainingCount = MAX_SONGS_PER_PLACE - ownSongCount;

  return {
    label: t('place.songs.add'),
    requiresNetwork: true,
    onPress: () =>
      remainingCount > 0
        ? navigation.navigate('AddSong', { placeId, remainingCount })
        : showToast({ kind: 'info', message: t('errors.song_limit_reached') }),
  };
}
