import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import type { UserSummary } from '../../api/generated';
import { useOwnProfileLink } from '../../hooks/queries/shareLinks';
import { fixedColors, radii, spacing } from '../../styles/tokens';
import { buildProfileLink } from '../../utils/links';
import { AppText } from '../common/AppText';
import { Skeleton } from '../common/Skeleton';

const CODE_SIZE = 184;

type Props = { user: UserSummary };

/** `user` is the viewer. */
export function ProfileQrCard({ user }: Props) {
  const { t } = useTranslation();
  const query = useOwnProfileLink();
  const url =
    query.data?.url ?? (query.isLoading ? null : buildProfileLink(user.id));
  return (
    <View style={[styles.card, { backgroundColor: user.color }]}>
      {/* Scanners need dark modules on a light margin, in dark mode too. */}
      <View
        accessible
        role="img"
        aria-label={t('people.codeLabel', { username: user.username })}
        style={styles.code}
      >
        {url ? (
          <QRCode
            value={url}
            size={CODE_SIZE}
            color={fixedColors.ink}
            backgroundColor={fixedColors.white}
          />
        ) : (
          <Skeleton width={CODE_SIZE} height={CODE_SIZE} />
        )}
      </View>
      <AppText variant="heading" color={fixedColors.white} isCentered>
        @{user.username}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    borderRadius: radii.sheet,
  },
  code: {
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: fixedColors.white,
  },
});
