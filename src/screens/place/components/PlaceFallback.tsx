import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorCode } from '../../../api/errors';
import { AppText } from '../../../components/common/AppText';
import { QueryFallback } from '../../../components/common/QueryFallback';
import { Skeleton, SkeletonGroup } from '../../../components/common/Skeleton';
import { findCachedMarker } from '../../../hooks/queries/places';
import { radii, sizes, spacing } from '../../../styles/tokens';
import { CoverPhoto } from './PlacePhoto';

type Props = { placeId: string; query: UseQueryResult };

/** The sheet without its place. The marker that opened it supplies the photo and the title. */
export function PlaceFallback({ placeId, query }: Props) {
  const { t } = useTranslation();
  const [cachedMarker] = useState(() => findCachedMarker(placeId));
  const marker = getErrorCode(query.error) !== 'not_found' && cachedMarker;

  return (
    <>
      {marker && <CoverPhoto photoKey={marker.photoKey} size="small" />}
      <View style={[styles.content, !marker && styles.belowTopBar]}>
        {marker && (
          <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.5}>
            {marker.title}
          </AppText>
        )}
        <QueryFallback
          query={query}
          skeleton={
            <SkeletonGroup>
              {!marker && (
                <>
                  <Skeleton height={200} radius={radii.card} />
                  <Skeleton width="70%" height={24} />
                </>
              )}
              <Skeleton width="50%" />
              <Skeleton height={sizes.control} radius={radii.control} />
              <Skeleton width="80%" height={sizes.chip} radius={radii.full} />
            </SkeletonGroup>
          }
          notFound={{
            icon: 'eye-off',
            title: t('place.unavailableTitle'),
            message: t('place.unavailableMessage'),
          }}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  belowTopBar: { paddingTop: sizes.header },
});
