import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Category, OwnerScope } from '../../../api/generated';
import { Chip, estimateChipWidth } from '../../../components/common/Chip';
import {
  CATEGORY_ICONS,
  FILTER_CATEGORIES,
} from '../../../components/place/categories';
import { setMapMode, useMapStore } from '../../../stores/map';
import { useTheme } from '../../../styles/theme';
import { spacing } from '../../../styles/tokens';
import { listFittingItems } from './filterRowLayout';

const SCOPES = ['following', 'friends'] as const;
const CHIP_GAP = 4;

/** One row that fits the window. Its first and last chips open, in place, into the rest. */
export function FilterChips() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const [openGroup, setOpenGroup] = useState<'scope' | 'categories' | null>(
    null,
  );
  const isMeetupMode = useMapStore(state => state.mode.type === 'meetups');
  const storedCategories = useMapStore(state => state.categories);
  const storedScope = useMapStore(state => state.scope);
  const categories = isMeetupMode ? [] : storedCategories;
  const scope = isMeetupMode ? 'all' : storedScope;

  function toggleScope(value: OwnerScope) {
    useMapStore.setState({
      mode: { type: 'explore' },
      scope: scope === value ? 'all' : value,
    });
    setOpenGroup(null);
  }

  function toggleCategory(value: Category) {
    const others = storedCategories.filter(category => category !== value);
    useMapStore.setState({
      mode: { type: 'explore' },
      categories: categories.includes(value) ? others : [...others, value],
    });
  }

  const renderCategory = (category: Category) => (
    <Chip
      key={category}
      isFloating
      requiresNetwork
      icon={CATEGORY_ICONS[category]}
      label={t(`categories.${category}`)}
      isSelected={categories.includes(category)}
      onPress={() => toggleCategory(category)}
    />
  );

  if (openGroup) {
    const isScopeOpen = openGroup === 'scope';
    return (
      <View style={styles.row}>
        <Chip
          isFloating
          aria-expanded
          icon={isScopeOpen ? 'people-outline' : undefined}
          trailingIcon="chevron-up"
          text={null}
          label={t(isScopeOpen ? 'map.scopeFilter.all' : 'map.fewerCategories')}
          onPress={() => setOpenGroup(null)}
        />
        {isScopeOpen
          ? SCOPES.map(value => (
              <Chip
                key={value}
                isFloating
                requiresNetwork
                label={t(`map.${value}`)}
                isSelected={scope === value}
                onPress={() => toggleScope(value)}
              />
            ))
          : FILTER_CATEGORIES.map(renderCategory)}
      </View>
    );
  }

  const scopeText = scope === 'all' ? null : t(`map.${scope}`);
  const getWidth = (text: string | null, iconCount: number) =>
    estimateChipWidth(text, iconCount, fontScale) + CHIP_GAP;
  const shownCategories = listFittingItems(
    FILTER_CATEGORIES,
    categories,
    category => getWidth(t(`categories.${category}`), 1),
    width -
      2 * spacing.md +
      CHIP_GAP -
      getWidth(scopeText, scopeText ? 1 : 2) -
      getWidth(t('map.meetups'), 1) -
      getWidth('+8', 0),
  );
  const hiddenCount = FILTER_CATEGORIES.length - shownCategories.length;
  const hiddenSelectedCount = categories.filter(
    category => !shownCategories.includes(category),
  ).length;

  return (
    <View style={styles.row}>
      <Chip
        isFloating
        aria-expanded={false}
        icon={scopeText ? undefined : 'people-outline'}
        trailingIcon="chevron-down"
        text={scopeText}
        label={t(`map.scopeFilter.${scope}`)}
        isFilled={scope !== 'all'}
        onPress={() => setOpenGroup('scope')}
      />
      <Chip
        isFloating
        icon="calendar"
        iconColor={colors.violet}
        label={t('map.meetups')}
        isSelected={isMeetupMode}
        onPress={() =>
          setMapMode({ type: isMeetupMode ? 'explore' : 'meetups' })
        }
      />
      {shownCategories.map(renderCategory)}
      {hiddenCount > 0 && (
        <Chip
          isFloating
          aria-expanded={false}
          text={`+${hiddenCount}`}
          label={t('map.moreCategories', { count: hiddenSelectedCount })}
          isFilled={hiddenSelectedCount > 0}
          onPress={() => setOpenGroup('categories')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: CHIP_GAP,
    rowGap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    pointerEvents: 'box-none',
  },
});
