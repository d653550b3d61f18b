import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Category } from '../../../api/generated';
import { Chip } from '../../../components/common/Chip';
import {
  CATEGORY_ICONS,
  FILTER_CATEGORIES,
} from '../../../components/place/categories';
import { spacing } from '../../../styles/tokens';
import { useFeedFilters } from '../feedFilters';

export function FeedFilterChips() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { categories, scope, city } = useFeedFilters();
  const cityText = city?.name ?? t('discover.nearby');

  function toggleCategory(value: Category) {
    const others = categories.filter(category => category !== value);
    useFeedFilters.setState({
      categories: categories.includes(value) ? others : [...others, value],
    });
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      <Chip
        icon={city ? 'location' : 'location-outline'}
        trailingIcon="chevron-down"
        text={cityText}
        label={t('discover.changeCity', { city: cityText })}
        isFilled={city !== null}
        onPress={() => navigation.navigate('DiscoverCity')}
      />
      <Chip
        icon="people-outline"
        label={t('map.friends')}
        isSelected={scope === 'friends'}
        onPress={() =>
          useFeedFilters.setState({
            scope: scope === 'friends' ? 'all' : 'friends',
          })
        }
      />
      {FILTER_CATEGORIES.map(category => (
        <Chip
          key={category}
          icon={CATEGORY_ICONS[category]}
          label={t(`categories.${category}`)}
          isSelected={categories.includes(category)}
          onPress={() => toggleCategory(category)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
