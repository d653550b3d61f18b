import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PlaceSummary } from '../../../api/generated';
import { Icon } from '../../../components/common/Icon';
import { Photo } from '../../../components/common/Photo';
import { PhotoPill } from '../../../components/common/PhotoPill';
import { Skeleton, SkeletonGroup } from '../../../components/common/Skeleton';
import { Touchable } from '../../../components/common/Touchable';
import { NewPlaceBadge } from '../../../components/place/NewPlaceBadge';
import { fixedColors, radii, sizes, spacing } from '../../../styles/tokens';

export const PHOTO_ASPECT_RATIO = 1.5;

type Props = { place: PlaceSummary };

export function PlacePhoto({ place }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Touchable
      label={t('place.viewPhoto')}
      onPress={() =>
        navigation.navigate('PhotoViewer', { photoKeys: [place.photoKey] })
      }
    >
      <Photo photoKey={place.photoKey} size="large" style={styles.photo}>
        <View style={styles.handle} />
        <View style={styles.badges}>
          {place.visibility === 'public' ? (
            <PhotoPill icon="shield-checkmark" text={t('place.takenHere')} />
          ) : (
            <PhotoPill icon="lock-closed" text={t('place.onlyYou')} />
          )}
          <NewPlaceBadge createdAt={place.createdAt} />
          <View style={styles.expandIcon}>
            <Icon name="expand" size={14} color={fixedColors.white} />
          </View>
        </View>
      </Photo>
    </Touchable>
  );
}

export function PlaceSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={200} radius={radii.card} />
      <Skeleton width="70%" height={24} />
      <Skeleton width="50%" />
      <Skeleton height={sizes.control} radius={radii.control} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  photo: {
    aspectRatio: PHOTO_ASPECT_RATIO,
    justifyContent: 'space-between',
  },
  handle: {
    width: 38,
    height: 5,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: fixedColors.white,
    opacity: 0.8,
  },
  badges: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  expandIcon: {
    marginLeft: 'auto',
    padding: 7,
    borderRadius: radii.full,
    backgroundColor: fixedColors.scrim,
  },
  skeleton: { paddingHorizontal: spacing.lg },
});
