import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorCode } from '../../api/errors';
import { Banner, OfflineBanner } from '../../components/common/Banner';
import { IconButton } from '../../components/common/IconButton';
import { QueryFallback } from '../../components/common/QueryFallback';
import { RouteSheet } from '../../components/sheets/RouteSheet';
import { findCachedPlace } from '../../hooks/queries/placeCache';
import { usePlace } from '../../hooks/queries/places';
import { useBottomInset } from '../../hooks/useBottomInset';
import { sizes, spacing } from '../../styles/tokens';
import { PlaceActions } from './components/PlaceActions';
import { PlaceHeading } from './components/PlaceHeading';
import { PlaceMenu } from './components/PlaceMenu';
import { PlacePhoto, PlaceSkeleton } from './components/PlacePhoto';
import {
  NotesSection,
  SongsSection,
  VisitorPhotosSection,
} from './components/PlaceSections';
import { PlaceStatus } from './components/PlaceStatus';

const SNAP_POINTS = ['100%'];

type Props = StaticScreenProps<{ placeId: string }>;

export function PlaceDetailScreen({ route }: Props) {
  const { placeId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const paddingBottom = useBottomInset() + spacing.lg;
  const query = usePlace(placeId);
  const cachedPlace = useMemo(
    () => findCachedPlace(queryClient, placeId),
    [queryClient, placeId],
  );
  // A failed refetch keeps the previous data, which must not outlive the place.
  const isUnavailable = getErrorCode(query.error) === 'not_found';
  const place = isUnavailable ? undefined : (query.data ?? cachedPlace);

  return (
    <RouteSheet snapPoints={SNAP_POINTS} isFullBleed>
      <BottomSheetScrollView contentContainerStyle={{ paddingBottom }}>
        {place ? (
          <>
            <PlacePhoto place={place} />
            <View style={styles.content}>
              <PlaceHeading place={place} />
              <OfflineBanner />
              {!!query.data?.hiddenReason && (
                <Banner
                  icon="eye-off-outline"
                  title={t('place.hiddenTitle')}
                  message={query.data.hiddenReason}
                />
              )}
              <PlaceActions place={place} />
              {query.data && <PlaceStatus place={query.data} />}
              <VisitorPhotosSection placeId={placeId} />
              <SongsSection placeId={placeId} />
              <NotesSection placeId={placeId} />
            </View>
          </>
        ) : (
          <View style={styles.fallback}>
            <QueryFallback
              query={query}
              skeleton={<PlaceSkeleton />}
              notFound={{
                icon: 'eye-off',
                title: t('place.unavailableTitle'),
                message: t('place.unavailableMessage'),
              }}
            />
          </View>
        )}
      </BottomSheetScrollView>
      <View style={styles.controls}>
        {place && <PlaceMenu place={place} />}
        <IconButton
          icon="close"
          variant="onPhoto"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
      </View>
    </RouteSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  fallback: { paddingTop: sizes.header },
  controls: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    gap: spacing.sm,
  },
});
