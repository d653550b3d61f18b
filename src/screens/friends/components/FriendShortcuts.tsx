import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Icon, type IconName } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { createThemedStyles } from '../../../styles/theme';
import { radii, spacing } from '../../../styles/tokens';

type ShortcutProps = { icon: IconName; label: string; onPress(): void };

function Shortcut({ icon, label, onPress }: ShortcutProps) {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.shortcut}>
      <Icon name={icon} size={24} />
      <AppText variant="smallBold" isCentered maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function FriendShortcuts() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <Shortcut
        icon="qr-code-outline"
        label={t('people.myCode')}
        onPress={() => navigation.navigate('QrCode', { tab: 'code' })}
      />
      <Shortcut
        icon="scan-outline"
        label={t('people.scan')}
        onPress={() => navigation.navigate('QrCode', { tab: 'scanner' })}
      />
      <Shortcut
        icon="book-outline"
        label={t('people.contacts')}
        onPress={() => navigation.navigate('Contacts')}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceSecondary,
  },
}));
