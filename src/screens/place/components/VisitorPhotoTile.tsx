import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { VisitorPhoto } from '../../../api/generated';
import { Photo } from '../../../components/common/Photo';
import { PhotoPill } from '../../../components/common/PhotoPill';
import { Touchable } from '../../../components/common/Touchable';
import { formatDate, formatTime } from '../../../i18n/format';
import { radii, spacing } from '../../../styles/tokens';

type Props = {
  placeId: string;
  photo: VisitorPhoto;
  index: number;
  style: StyleProp<ViewStyle>;
};

export function VisitorPhotoTile({ placeId, photo, index, style }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      label={t('place.visits.photo', {
        username: photo.author.username,
        date: formatDate(photo.localDate),
      })}
      onPress={() =>
        navigation.navigate('VisitorPhotoViewer', {
          placeId,
          initialIndex: index,
        })
      }
      style={style}
    >
      <Photo photoKey={photo.photoKey} size="medium" style={styles.photo}>
        {!!photo.publishAt && (
          <PhotoPill icon="time-outline" text={formatTime(photo.publishAt)} />
        )}
      </Photo>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  photo: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.xs,
    borderRadius: radii.thumbnail,
  },
});
