import type { StaticScreenProps } from '@react-navigation/native';

import { useSongs } from '../../hooks/queries/songs';
import { ContentListScreen } from './components/ContentViews';
import { SongRow } from './components/SongRow';
import { useStopPlaybackOnBlur } from './hooks/useSongPlayback';

type Props = StaticScreenProps<{ placeId: string }>;

export function SongsScreen({ route }: Props) {
  const { placeId } = route.params;
  useStopPlaybackOnBlur();

  return (
    <ContentListScreen
      kind="songs"
      placeId={placeId}
      query={useSongs(placeId)}
      renderRow={song => <SongRow placeId={placeId} song={song} />}
    />
  );
}
