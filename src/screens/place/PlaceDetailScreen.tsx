import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Banner } from '../../components/common/Banner';
import { MeetupRows } from '../../components/meetup/MeetupRows';
import { SyncBanner } from '../../components/outbox/SyncBanner';
import { ActiveCheckinBanner } from '../../components/place/ActiveCheckinBanner';
import {
  CapturePrompt,
  useCapturablePlace,
} from '../../components/place/CapturePrompt';
import { RouteSheet } from '../../components/sheets/RouteSheet';
import { usePlaceMeetups } from '../../hooks/queries/meetups';
import { usePlaceOrSummary } from '../../hooks/queries/places';
import { useBottomInset } from '../../hooks/useBottomInset';
import { formatTime } from '../../i18n/format';
import { spacing } from '../../styles/tokens';
import { PlaceActions } from './components/PlaceActions';
import { PlaceFallback } from './components/PlaceFallback';
import { PlaceHeading } from './components/PlaceHeading';
import { PHOTO_ASPECT_RATIO, PlacePhoto } from './components/PlacePhoto';
import {
  NotesSection,
  SongsSection,
  VisitorPhotosSection,
} from './components/PlaceSections';
import { PlaceStatus } from './components/PlaceStatus';
import { PlaceTopBar, TOP_BAR_HEIGHT } from './components/PlaceTopBar';
import { PrivateNoteCard } from './components/PrivateNoteCard';
import { WaitingPlaceActions } from './components/WaitingPlaceActions';

const SNAP_POINTS = ['100%'];

type Props = StaticScreenProps<{ placeId: string }>;

export function PlaceDetailScreen({ route }: Props) {
  const { placeId } = route.params;
  const { t } = useTranslation();
  const paddingBottom = useBottomInset() + spacing.lg;
  const photoHeight = useWindowDimensions().width / PHOTO_ASPECT_RATIO;
  const [isPhotoHidden, setIsPhotoHidden] = useState(false);
  const { query, place, isWaiting } = usePlaceOrSummary(placeId);
  const capturablePlace = useCapturablePlace(place ? [place] : []);

  return (
    <RouteSheet snapPoints={SNAP_POINTS} isFullBleed>
      <BottomSheetScrollView
        onScroll={({ nativeEvent }) =>
          setIsPhotoHidden(
            nativeEvent.contentOffset.y > photoHeight - TOP_BAR_HEIGHT,
          )
        }
        contentContainerStyle={{ paddingBottom }}
      >
        {place ? (
          <>
            <PlacePhoto place={place} />
            <View style={styles.content}>
              <PlaceHeading place={place} />
              <SyncBanner />
              {!!query.data?.hiddenReason && (
                <Banner
                  icon="eye-off-outline"
                  title={t('place.hiddenTitle')}
                  message={query.data.hiddenReason}
                />
              )}
              {!!place.publishAt && (
                <Banner
                  icon="time-outline"
                  title={t('place.scheduledTitle', {
                    time: formatTime(place.publishAt),
                  })}
                  message={t('place.scheduledMessage')}
                />
              )}
              {capturablePlace && <CapturePrompt place={capturablePlace} />}
              {isWaiting ? (
                <WaitingPlaceActions place={place} />
              ) : (
                <PlaceActions place={place} />
              )}
              <PrivateNoteCard place={place} />
              <ActiveCheckinBanner placeId={placeId} />
              {query.data && <PlaceStatus place={query.data} />}
              {place.visibility === 'public' && (
                <PlaceMeetups placeId={placeId} />
              )}
              {!isWaiting && (
                <View>
                  <NotesSection placeId={placeId} />
                  <SongsSection placeId={placeId} />
                  <VisitorPhotosSection placeId={placeId} />
                </View>
              )}
            </View>
          </>
        ) : (
          <PlaceFallback placeId={placeId} query={query} />
        )}
      </BottomSheetScrollView>
      <PlaceTopBar place={place} isOpaque={isPhotoHidden} />
    </RouteSheet>
  );
}

function PlaceMeetups({ placeId }: { placeId: string }) {
  return <MeetupRows query={usePlaceMeetups(placeId)} />;
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});
