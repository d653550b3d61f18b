import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../auth/useSession';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { useDeleteVisitorPhoto } from '../../hooks/queries/checkins';
import { fixedColors, spacing } from '../../styles/tokens';
import { ContentMenu } from './components/ContentMenu';
import { PhotoPager } from './components/PhotoPager';

type Props = StaticScreenProps<{ placeId: string; photoKey: string }>;

/** The photo of the viewer's own gallery check-in. */
export function GalleryPhotoViewerScreen({ route }: Props) {
  const { placeId, photoKey } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletion = useDeleteVisitorPhoto(placeId);

  const caption = (
    <View style={styles.row}>
      <Icon name="lock-closed" size={16} color={fixedColors.white} />
      <AppText variant="bodyBold" color={fixedColors.white} style={styles.text}>
        {t('place.galleryCheckin.caption')}
      </AppText>
      <ContentMenu
        kind="photo"
        id={photoKey}
        authorId={useAccount().id}
        label={t('place.visits.options')}
        color={fixedColors.white}
        onDelete={() =>
          deletion.mutate(photoKey, { onSuccess: () => navigation.goBack() })
        }
      />
    </View>
  );
  return (
    <PhotoPager
      photoKeys={[photoKey]}
      index={0}
      onIndexChange={() => {}}
      caption={caption}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
