import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { createThemedStyles } from '../../../../styles/theme';
import { radii, spacing } from '../../../../styles/tokens';

type Props = { text: string; lineCount?: number; style?: StyleProp<ViewStyle> };

export function PrivateNotePill({ text, lineCount = 1, style }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.pill, style]}>
      <Icon name="lock-closed" size={12} tone="own" />
      <AppText
        accessibilityLabel={t('myMap.privateNote', { note: text })}
        variant="small"
        numberOfLines={lineCount}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.ownTint,
  },
  text: { flexShrink: 1 },
}));
