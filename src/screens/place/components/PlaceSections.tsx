import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Skeleton, SkeletonGroup } from '../../../components/common/Skeleton';
import { useVisitorPhotos } from '../../../hooks/queries/checkins';
import { useNotes } from '../../../hooks/queries/notes';
import { useSongs } from '../../../hooks/queries/songs';
import { formatTime } from '../../../i18n/format';
import { spacing } from '../../../styles/tokens';
import { useStopPlaybackOnBlur } from '../hooks/useSongPlayback';
import { ContentSection } from './ContentViews';
import { HorizontalStrip } from './HorizontalStrip';
import { NoteRow } from './NoteRow';
import { PreviewSection } from './PreviewSection';
import { SongRow } from './SongRow';
import { VisitorPhotoTile } from './VisitorPhotoTile';

const PHOTO_PREVIEW_COUNT = 10;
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
  useStopPlaybackOnBlur();

  return (
    <ContentSection
      kind="songs"
      placeId={placeId}
      query={useSongs(placeId)}
      renderRow={song => <SongRow placeId={placeId} song={song} />}
    />
  );
}

export function NotesSection({ placeId }: Props) {
  return (
    <ContentSection
      kind="notes"
      placeId={placeId}
      query={useNotes(placeId)}
      renderRow={note => <NoteRow placeId={placeId} note={note} />}
    />
  );
}

const styles = StyleSheet.create({
  publishTime: { paddingTop: spacing.sm },
  tile: { width: TILE_SIZE },
  tileSkeletons: { flexDirection: 'row', paddingVertical: 0 },
});
