import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { VisitorPhoto } from '../../api/generated';
import { AppText } from '../../components/common/AppText';
import { Touchable } from '../../components/common/Touchable';
import { Avatar } from '../../components/user/Avatar';
import {
  useDeleteVisitorPhoto,
  useVisitorPhotos,
} from '../../hooks/queries/checkins';
import { usePlace } from '../../hooks/queries/places';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { formatDate, formatTime } from '../../i18n/format';
import { fixedColors, spacing } from '../../styles/tokens';
import { joinDetails } from '../../utils/text';
import { ContentMenu } from './components/ContentMenu';
import { PhotoPager } from './components/PhotoPager';

/** The next page is requested this many photos before the end. */
const PREFETCH_DISTANCE = 3;

type Props = StaticScreenProps<{ placeId: string; initialIndex: number }>;

export function VisitorPhotoViewerScreen({ route }: Props) {
  const { placeId, initialIndex } = route.params;
  const navigation = useNavigation();
  const query = useVisitorPhotos(placeId);
  const photos = query.data ?? [];
  const [requestedIndex, setRequestedIndex] = useState(initialIndex);
  // A removal or a block shortens the list.
  const index = Math.min(requestedIndex, photos.length - 1);
  const photo = photos[index];
  const isEmpty = photos.length === 0;

  useEffect(() => {
    if (isEmpty) {
      navigation.goBack();
    }
  }, [isEmpty, navigation]);

  function showPhoto(newIndex: number) {
    setRequestedIndex(newIndex);
    if (query.hasNextPage && newIndex >= photos.length - PREFETCH_DISTANCE) {
      query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <PhotoPager
      photoKeys={photos.map(({ photoKey }) => photoKey)}
      index={index}
      onIndexChange={showPhoto}
      caption={photo && <PhotoCaption placeId={placeId} photo={photo} />}
    />
  );
}

type PhotoCaptionProps = { placeId: string; photo: VisitorPhoto };

function PhotoCaption({ placeId, photo }: PhotoCaptionProps) {
  const { t } = useTranslation();
  const { openProfile } = useOpenScreen();
  const deletion = useDeleteVisitorPhoto(placeId);
  const placeOwnerId = usePlace(placeId).data?.owner.id;
  const date = formatDate(photo.localDate);

  return (
    <View style={styles.row}>
      <Touchable
        label={`${photo.author.displayName}, ${date}`}
        onPress={() => openProfile(photo.author.id)}
        style={[styles.row, styles.text]}
      >
        <Avatar user={photo.author} />
        <View style={styles.text}>
          <AppText
            variant="bodyBold"
            color={fixedColors.white}
            numberOfLines={1}
          >
            {photo.author.displayName}
          </AppText>
          <AppText variant="small" color={fixedColors.cameraHint}>
            {photo.hiddenReason
              ? t('place.hiddenNotice', { reason: photo.hiddenReason })
              : joinDetails(
                  date,
                  photo.publishAt &&
                    t('place.visits.publishTime', {
                      time: formatTime(photo.publishAt),
                    }),
                )}
          </AppText>
        </View>
      </Touchable>
      <ContentMenu
        kind="photo"
        id={photo.photoKey}
        authorId={photo.author.id}
        placeOwnerId={placeOwnerId}
        label={t('place.visits.options')}
        color={fixedColors.white}
        onDelete={() => deletion.mutate(photo.photoKey)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
