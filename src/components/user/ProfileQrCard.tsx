import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import type { UserSummary } from '../../api/generated';
import { fixedColors, radii, spacing } from '../../styles/tokens';
import { buildProfileLink } from '../../utils/profileLink';
import { AppText } from '../common/AppText';

const CODE_SIZE = 184;

type Props = { user: UserSummary };

export function ProfileQrCard({ user }: Props) {
  const { t } = useTranslation();
  return (
    <View style={[styles.card, { backgroundColor: user.color }]}>
      {/* Scanners need dark modules on a light margin, in dark mode too. */}
      <View
        accessible
        role="img"
        aria-label={t('people.codeLabel', { username: user.username })}
        style={styles.code}
      >
        <QRCode
          value={buildProfileLink(user.id)}
          size={CODE_SIZE}
          color={fixedColors.ink}
          backgroundColor={fixedColors.white}
        />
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
