import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../../auth/useSession';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { fixedColors, spacing } from '../../../styles/tokens';
import { ContentMenu } from './ContentMenu';
import { PhotoPager } from './PhotoPager';

type Props = { photoKey: string; caption: string; onDelete(): void };

/** A whole screen, for a photo that only the viewer can see. */
export function OwnPhotoViewer({ photoKey, caption, onDelete }: Props) {
  const { t } = useTranslation();
  const captionRow = (
    <View style={styles.row}>
      <Icon name="lock-closed" size={16} color={fixedColors.white} />
      <AppText variant="bodyBold" color={fixedColors.white} style={styles.text}>
        {caption}
      </AppText>
      <ContentMenu
        kind="photo"
        id={photoKey}
        authorId={useAccount().id}
        label={t('place.visits.options')}
        color={fixedColors.white}
        onDelete={onDelete}
      />
    </View>
  );
  return (
    <PhotoPager
      photoKeys={[photoKey]}
      index={0}
      onIndexChange={() => {}}
      caption={captionRow}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
