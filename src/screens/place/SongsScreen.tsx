import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/common/IconButton';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/layout/Screen';
import { useSongs } from '../../hooks/queries/songs';
import { listUniqueById } from '../../utils/listUniqueById';
import { SongRow } from './components/SongRow';
import { useAddSongAction } from './hooks/useAddSongAction';
import { useStopPlaybackOnBlur } from './hooks/useSongPlayback';

type Props = StaticScreenProps<{ placeId: string }>;

export function SongsScreen({ route }: Props) {
  const { placeId } = route.params;
  const { t } = useTranslation();
  const addAction = useAddSongAction(placeId);
  const query = useSongs(placeId);
  // A song that loses a heart between two requests can appear on both pages.
  const songs = useMemo(() => listUniqueById(query.data ?? []), [query.data]);
  useStopPlaybackOnBlur();

  return (
    <Screen
      title={t('place.songs.title')}
      actions={<IconButton icon="add" {...addAction} />}
    >
      <PagedList
        query={query}
        items={songs}
        keyExtractor={song => song.id}
        renderItem={({ item }) => <SongRow placeId={placeId} song={item} />}
        empty={{
          icon: 'musical-notes',
          title: t('place.songs.empty'),
          message: t('place.songs.emptyMessage'),
          action: addAction,
        }}
      />
    </Screen>
  );
}
