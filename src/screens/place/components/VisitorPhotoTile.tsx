import { useNavigation } from '@react-navigation/native';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { VisitorPhoto } from '../../../api/generated';
import { Photo } from '../../../components/common/Photo';
import { Touchable } from '../../../components/common/Touchable';
import { formatDate } from '../../../i18n/format';
import { radii } from '../../../styles/tokens';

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
        date: formatDate(parseISO(photo.localDate)),
      })}
      onPress={() =>
        navigation.navigate('VisitorPhotoViewer', {
          placeId,
          initialIndex: index,
        })
      }
      style={style}
    >
      <Photo photoKey={photo.photoKey} size="medium" style={styles.photo} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1, borderRadius: radii.thumbnail },
});
