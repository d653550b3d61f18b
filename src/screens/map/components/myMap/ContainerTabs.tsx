import { useTranslation } from 'react-i18next';

import { PagedList } from '../../../../components/common/PagedList';
import { ListOverview } from '../../../../components/list/ListOverview';
import { PlanRow } from '../../../../components/plan/PlanRow';
import { getId } from '../../../../hooks/useResource';
import { buildNoMatchState, FilterBar } from './FilterBar';
import { useEmptyState } from './useEmptyState';
import { useMapFit } from './useMapFit';
import { useListContent, usePlanContent } from './useTabContent';

export function ListsTab() {
  const { t } = useTranslation();
  const { items, allPlaces, places, isFiltered } = useListContent();
  useMapFit(places);
  return (
    <ListOverview
      header={
        items.length > 0 || isFiltered ? (
          <FilterBar places={allPlaces} placeholder={t('myMap.filterLists')} />
        ) : undefined
      }
      filtered={isFiltered ? { items, empty: buildNoMatchState() } : undefined}
    />
  );
}

export function PlansTab() {
  const { t } = useTranslation();
  const emptyState = useEmptyState('plans');
  const { query, items, allPlaces, places, isFiltered } = usePlanContent();
  useMapFit(places);
  return (
    <PagedList
      query={query}
      items={items}
      keyExtractor={getId}
      renderItem={({ item }) => <PlanRow plan={item} />}
      ListHeaderComponent={
        items.length > 0 || isFiltered ? (
          <FilterBar places={allPlaces} placeholder={t('myMap.filterPlans')} />
        ) : null
      }
      empty={isFiltered ? buildNoMatchState() : emptyState}
    />
  );
}
