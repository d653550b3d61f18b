import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../../components/common/AppText';
import { PagedList } from '../../../../../components/common/PagedList';
import { formatCount, formatMonth } from '../../../../../i18n/format';
import { usePlaceFilter } from '../../../../../stores/placeFilter';
import { spacing, typography } from '../../../../../styles/tokens';
import { ChoiceChip } from '../ChoiceChip';
import { buildNoMatchState, FilterBar } from '../FilterBar';
import { useEmptyState } from '../useEmptyState';
import { useMapFit } from '../useMapFit';
import { useVisitContent } from '../useTabContent';
import {
  buildHistoryRows,
  calculateTotals,
  type HistoryRow,
} from './historyRows';
import { VisitRow } from './VisitRow';

const renderRow = ({ item }: { item: HistoryRow }) => <VisitRow row={item} />;

export function VisitHistory() {
  const { t } = useTranslation();
  const emptyState = useEmptyState('been');
  const { query, visits, allPlaces, places, isFiltered } = useVisitContent();
  const month = usePlaceFilter(filter => filter.month);
  const rows = useMemo(() => buildHistoryRows(visits), [visits]);
  const { placeCount, cityCount } = useMemo(
    () => calculateTotals(visits),
    [visits],
  );
  const months = useMemo(
    () =>
      [...new Set(query.data?.map(visit => visit.localDate.slice(0, 7)))]
        .sort()
        .reverse(),
    [query.data],
  );
  const describeMonth = (value: string | null) =>
    value ? formatMonth(value) : t('myMap.history.allTime');
  useMapFit(places);

  const header = (
    <>
      <View style={styles.totals}>
        <Total
          count={placeCount}
          unit={t('myMap.history.places', { count: placeCount })}
        />
        <Total
          count={cityCount}
          unit={t('myMap.history.cities', { count: cityCount })}
        />
        <ChoiceChip
          trailingIcon="chevron-down"
          isFilled={month !== null}
          title={t('myMap.history.monthTitle')}
          label={t('myMap.history.monthLabel', { month: describeMonth(month) })}
          options={[null, ...months].map(value => ({
            value,
            label: describeMonth(value),
          }))}
          value={month}
          onChange={value => usePlaceFilter.setState({ month: value })}
          style={styles.monthChip}
        />
      </View>
      <FilterBar places={allPlaces} placeholder={t('myMap.filterVisits')} />
    </>
  );

  return (
    <PagedList<HistoryRow>
      query={query}
      items={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.visits.length}
      renderItem={renderRow}
      ListHeaderComponent={rows.length > 0 || isFiltered ? header : null}
      empty={isFiltered ? buildNoMatchState() : emptyState}
    />
  );
}

function Total({ count, unit }: { count: number; unit: string }) {
  return (
    <AppText variant="title" maxFontSizeMultiplier={1.4}>
      {formatCount(count)}
      <AppText
        variant="small"
        tone="textSecondary"
        maxFontSizeMultiplier={1.4}
        style={styles.unit}
      >
        {`\u2002${unit}`}
      </AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    paddingVertical: spacing.xs,
  },
  unit: { letterSpacing: 0, lineHeight: typography.title.lineHeight },
  monthChip: { marginLeft: 'auto' },
});
