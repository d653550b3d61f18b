import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Category } from '../../api/generated';
import { spacing } from '../../styles/tokens';
import { Chip } from '../common/Chip';
import { CATEGORIES, CATEGORY_ICONS } from './categories';

type Props = { value: Category | null; onChange(category: Category): void };

export function CategoryPicker({ value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('createPlace.category')}
      style={styles.chips}
    >
      {CATEGORIES.map(category => (
        <Chip
          key={category}
          role="radio"
          label={t(`categories.${category}`)}
          icon={CATEGORY_ICONS[category]}
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
