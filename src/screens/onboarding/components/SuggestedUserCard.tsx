import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SuggestedUser } from '../../../api/generated';
import { ListRow } from '../../../components/common/ListRow';
import { Avatar } from '../../../components/user/Avatar';
import { FollowButton } from '../../../components/user/FollowButton';
import { PreviewPhotos } from '../../../components/user/PreviewPhotos';
import { createThemedStyles } from '../../../styles/theme';
import { radii, sizes, spacing } from '../../../styles/tokens';
import { joinDetails } from '../../../utils/text';

const PHOTO_HEIGHT = 88;
export const SUGGESTED_USER_CARD_HEIGHT =
  PHOTO_HEIGHT + sizes.control + spacing.xl;

type Props = { user: SuggestedUser };

export function SuggestedUserCard({ user }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <ListRow
        title={user.displayName}
        subtitle={joinDetails(
          t('common.placeCount', { count: user.placeCount }),
          user.cityName,
        )}
        leading={<Avatar user={user} size={sizes.chip} />}
        trailing={<FollowButton isCompact user={user} />}
      />
      <PreviewPhotos photoKeys={user.placePhotoKeys} height={PHOTO_HEIGHT} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.xs,
    padding: spacing.md,
    paddingTop: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
}));
