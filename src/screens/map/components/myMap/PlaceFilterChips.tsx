import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import type { PlaceSummary } from '../../../../api/generated';
import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { Chip } from '../../../../components/common/Chip';
import {
  CATEGORY_ICONS,
  FILTER_CATEGORIES,
} from '../../../../components/place/categories';
import { Sheet } from '../../../../components/sheets/Sheet';
import { usePlaceFilter } from '../../../../stores/placeFilter';
import { spacing } from '../../../../styles/tokens';
import { listTagsByFrequency } from '../../../../utils/tags';

/** Applies to categories and to tags separately. Selected chips are always shown. */
const ROW_CHIP_COUNT = 2;
const MAX_TAG_COUNT = 100;

function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];
}

type Props = { places: readonly PlaceSummary[] };

/** The categories and tags that `places` have. */
export const PlaceFilterChips = memo(function PlaceFilterChipsView({
  places,
}: Props) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedCategories = usePlaceFilter(filter => filter.categories);
  const selectedTags = usePlaceFilter(filter => filter.tags);
  const { usedCategories, usedTags } = useMemo(
    () => ({
      usedCategories: new Set(places.map(place => place.category)),
      usedTags: listTagsByFrequency(places),
    }),
    [places],
  );

  const categoryChips = FILTER_CATEGORIES.filter(
    category =>
      usedCategories.has(category) || selectedCategories.includes(category),
  ).map(category => ({
    label: t(`categories.${category}`),
    icon: CATEGORY_ICONS[category],
    isSelected: selectedCategories.includes(category),
    onPress: () =>
      usePlaceFilter.setState({
        categories: toggleItem(selectedCategories, category),
      }),
  }));
  const tagChips = [
    ...new Set([...usedTags.slice(0, MAX_TAG_COUNT), ...selectedTags]),
  ].map(tag => ({
    label: tag,
    isSelected: selectedTags.includes(tag),
    onPress: () =>
      usePlaceFilter.setState({ tags: toggleItem(selectedTags, tag) }),
  }));
  const chips = [...categoryChips, ...tagChips];
  // Categories can use the slots that tags leave unused, and vice versa.
  const rowChips = [categoryChips, tagChips].flatMap(group => {
    const count =
      2 * ROW_CHIP_COUNT -
      Math.min(ROW_CHIP_COUNT, chips.length - group.length);
    return group.filter((chip, index) => index < count || chip.isSelected);
  });
  const hiddenCount = chips.length - rowChips.length;

  if (chips.length < 2 && !chips[0]?.isSelected) {
    return null;
  }
  return (
    <View style={styles.row}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.strip}
      >
        {rowChips.map(chip => (
          <Chip key={chip.label} {...chip} style={styles.rowChip} />
        ))}
      </ScrollView>
      {hiddenCount > 0 && (
        <Chip
          label={t('myMap.moreChips')}
          text={`+${hiddenCount}`}
          onPress={() => setIsSheetOpen(true)}
          style={styles.rowChip}
        />
      )}
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('myMap.chipsTitle')}
      >
        <View style={styles.grid}>
          {chips.map(chip => (
            <Chip key={chip.label} {...chip} style={styles.gridChip} />
          ))}
        </View>
        {usedTags.length > MAX_TAG_COUNT && (
          <AppText variant="small" tone="textSecondary">
            {t('myMap.hiddenTags')}
          </AppText>
        )}
        <Button label={t('myMap.done')} onPress={() => setIsSheetOpen(false)} />
      </Sheet>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  strip: { gap: 6, paddingVertical: spacing.xs },
  rowChip: { paddingHorizontal: 10 },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  gridChip: { maxWidth: '100%' },
});
