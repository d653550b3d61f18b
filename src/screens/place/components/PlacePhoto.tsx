import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/common/Icon';
import { Photo } from '../../../components/common/Photo';
import { PhotoPill } from '../../../components/common/PhotoPill';
import { Touchable } from '../../../components/common/Touchable';
import { NewPlaceBadge } from '../../../components/place/NewPlaceBadge';
import { PlaceImage } from '../../../components/place/PlaceImage';
import type { LoadingPlace } from '../../../hooks/queries/places';
import { formatDate } from '../../../i18n/format';
import { fixedColors, radii, spacing } from '../../../styles/tokens';
import { joinDetails } from '../../../utils/text';

export const PHOTO_ASPECT_RATIO = 1.5;

type Props = { place: LoadingPlace };

export function PlacePhoto({ place }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const date = formatDate(place.capturedAt ?? place.createdAt, {
    isMonthShort: true,
  });

  const { photoKey } = place;
  const pill =
    place.visibility === 'public' ? (
      <PhotoPill
        icon="shield-checkmark"
        text={joinDetails(t('place.takenHere'), date)}
      />
    ) : (
      <PhotoPill
        icon="lock-closed"
        text={joinDetails(t('place.onlyYou'), date)}
      />
    );

  if (photoKey === null) {
    return (
      <PlaceImage place={place} size="large" style={styles.categoryFrame}>
        <View style={styles.handle} />
        <View style={styles.badges}>{pill}</View>
      </PlaceImage>
    );
  }
  return (
    <Touchable
      label={t('place.viewPhoto')}
      onPress={() =>
        navigation.navigate('PhotoViewer', { photoKeys: [photoKey] })
      }
    >
      <CoverPhoto photoKey={photoKey}>
        <View style={styles.badges}>
          {pill}
          <NewPlaceBadge createdAt={place.createdAt} />
          <View style={styles.expandIcon}>
            <Icon name="expand" size={14} color={fixedColors.white} />
          </View>
        </View>
      </CoverPhoto>
    </Touchable>
  );
}

type CoverPhotoProps = {
  photoKey: string;
  /** `small` is for a placeholder, which would start a second download of the large size. */
  size?: 'small' | 'large';
  children?: ReactNode;
};

/** Markers and rows have already loaded the small size, which shows until the large one arrives. */
export function CoverPhoto({
  photoKey,
  size = 'large',
  children,
}: CoverPhotoProps) {
  return (
    <Photo photoKey={photoKey} size="small" style={styles.frame}>
      <Photo photoKey={photoKey} size={size} style={styles.photo}>
        <View style={styles.handle} />
        {children}
      </Photo>
    </Photo>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: PHOTO_ASPECT_RATIO },
  categoryFrame: { height: 168, justifyContent: 'space-between' },
  photo: {
    flex: 1,
    backgroundColor: 'transparent',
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
    flexWrap: 'wrap',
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
});
