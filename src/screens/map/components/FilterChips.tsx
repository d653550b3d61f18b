import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Category, OwnerScope } from '../../../api/generated';
import { Chip } from '../../../components/common/Chip';
import {
  CATEGORIES,
  CATEGORY_ICONS,
} from '../../../components/place/categories';
import { setMapMode, useMapStore } from '../../../stores/map';
import { spacing } from '../../../styles/tokens';

export function FilterChips() {
  const { t } = useTranslation();
  const isMeetupMode = useMapStore(state => state.mode === 'meetups');
  const categories = useMapStore(state => state.categories);
  const scope = useMapStore(state => state.scope);
  const isScopeSelected = (value: OwnerScope) =>
    !isMeetupMode && scope === value;
  const isCategorySelected = (value: Category) =>
    !isMeetupMode && categories.includes(value);

  function toggleScope(value: OwnerScope) {
    useMapStore.setState({
      mode: 'explore',
      scope: isScopeSelected(value) ? 'all' : value,
    });
  }

  function toggleCategory(value: Category) {
    const others = categories.filter(category => category !== value);
    useMapStore.setState({
      mode: 'explore',
      categories: isCategorySelected(value) ? others : [...others, value],
    });
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      <Chip
        isFloating
        icon="calendar-outline"
        label={t('map.meetups')}
        isSelected={isMeetupMode}
        onPress={() => setMapMode(isMeetupMode ? 'explore' : 'meetups')}
      />
      <Chip
        isFloating
        icon="people-outline"
        label={t('map.friends')}
        isSelected={isScopeSelected('friends')}
        onPress={() => toggleScope('friends')}
      />
      <Chip
        isFloating
        label={t('map.following')}
        isSelected={isScopeSelected('following')}
        onPress={() => toggleScope('following')}
      />
      {CATEGORIES.map(category => (
        <Chip
          key={category}
          isFloating
          icon={CATEGORY_ICONS[category]}
          label={t(`categories.${category}`)}
          isSelected={isCategorySelected(category)}
          onPress={() => toggleCategory(category)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
});
