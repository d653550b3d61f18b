import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { createThemedStyles } from '../../../styles/theme';
import { radii, sizes, spacing } from '../../../styles/tokens';
import type { FilterChip, Removal } from '../filterChips';

type Props = { chips: FilterChip[]; onRemove(removal: Removal): void };

export function FilterChipRow({ chips, onRemove }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.chips}>
      {chips.map(({ label, removal }) => (
        <Touchable
          key={JSON.stringify(removal)}
          label={t('search.removeChip', { label })}
          hitSlop={(sizes.touchTarget - sizes.chip) / 2}
          requiresNetwork
          onPress={() => onRemove(removal)}
          style={styles.chip}
        >
          <AppText
            variant="smallBold"
            tone="accent"
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </AppText>
          <Icon name="close" size={15} tone="accent" />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    maxWidth: '100%',
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.accentTint,
  },
  label: { flexShrink: 1 },
}));
