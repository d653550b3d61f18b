import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Skeleton, SkeletonGroup } from '../../../components/common/Skeleton';
import { TextButton } from '../../../components/common/TextButton';
import { useVisitorPhotos } from '../../../hooks/queries/checkins';
import { useNotes } from '../../../hooks/queries/notes';
import { useSongs } from '../../../hooks/queries/songs';
import { formatTime } from '../../../i18n/format';
import { spacing } from '../../../styles/tokens';
import { useAddNoteAction } from '../hooks/useAddNoteAction';
import { useAddSongAction } from '../hooks/useAddSongAction';
import { useStopPlaybackOnBlur } from '../hooks/useSongPlayback';
import { HorizontalStrip } from './HorizontalStrip';
import { NoteRow } from './NoteRow';
import { PreviewSection } from './PreviewSection';
import { SongRow } from './SongRow';
import { VisitorPhotoTile } from './VisitorPhotoTile';

const PHOTO_PREVIEW_COUNT = 10;
/** The viewer's own songs come first, so this leaves room for two by others. */
const SONG_PREVIEW_COUNT = 5;
const NOTE_PREVIEW_COUNT = 3;
const TILE_SIZE = 76;

type Props = { placeId: string };

export function VisitorPhotosSection({ placeId }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useVisitorPhotos(placeId);
  const publishAt = query.data?.find(photo => photo.publishAt)?.publishAt;
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('VisitorPhotos', { placeId }),
  };

  return (
    <PreviewSection
      title={t('place.visits.title')}
      action={query.data?.length ? seeAllAction : undefined}
      query={query}
      emptyHint={t('place.visits.none')}
      skeleton={
        <SkeletonGroup style={styles.tileSkeletons}>
          {[0, 1, 2].map(index => (
            <Skeleton key={index} width={TILE_SIZE} height={TILE_SIZE} />
          ))}
        </SkeletonGroup>
      }
    >
      {photos => (
        <>
          <HorizontalStrip>
            {photos.slice(0, PHOTO_PREVIEW_COUNT).map((photo, index) => (
              <VisitorPhotoTile
                key={photo.photoKey}
                placeId={placeId}
                photo={photo}
                index={index}
                style={styles.tile}
              />
            ))}
          </HorizontalStrip>
          {!!publishAt && (
            <AppText
              variant="small"
              tone="textSecondary"
              style={styles.publishTime}
            >
              {t('place.visits.ownPublishTime', {
                time: formatTime(publishAt),
              })}
            </AppText>
          )}
        </>
      )}
    </PreviewSection>
  );
}

export function SongsSection({ placeId }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useStopPlaybackOnBlur();

  return (
    <PreviewSection
      title={t('place.songs.title')}
      action={useAddSongAction(placeId)}
      query={useSongs(placeId)}
      emptyHint={t('place.noneYet')}
    >
      {songs => (
        <>
          {songs.slice(0, SONG_PREVIEW_COUNT).map(song => (
            <SongRow key={song.id} placeId={placeId} song={song} />
          ))}
          {songs.length > SONG_PREVIEW_COUNT && (
            <TextButton
              label={t('place.songs.seeAll')}
              onPress={() => navigation.navigate('Songs', { placeId })}
            />
          )}
        </>
      )}
    </PreviewSection>
  );
}

export function NotesSection({ placeId }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <PreviewSection
      title={t('place.notes.title')}
      action={useAddNoteAction(placeId)}
      query={useNotes(placeId)}
      emptyHint={t('place.noneYet')}
    >
      {notes => (
        <>
          {notes.slice(0, NOTE_PREVIEW_COUNT).map(note => (
            <NoteRow key={note.id} placeId={placeId} note={note} />
          ))}
          {notes.length > NOTE_PREVIEW_COUNT && (
            <TextButton
              label={t('place.notes.seeAll')}
              onPress={() => navigation.navigate('Notes', { placeId })}
            />
          )}
        </>
      )}
    </PreviewSection>
  );
}

const styles = StyleSheet.create({
  publishTime: { paddingTop: spacing.sm },
  tile: { width: TILE_SIZE },
  tileSkeletons: { flexDirection: 'row', paddingVertical: 0 },
});
