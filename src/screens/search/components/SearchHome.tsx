import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '../../../components/common/ListRow';
import { PagedList } from '../../../components/common/PagedList';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { RowSkeletons } from '../../../components/common/Skeleton';
import { PlanRow } from '../../../components/plan/PlanRow';
import { usePlans } from '../../../hooks/queries/plans';
import { useSuggestions } from '../../../hooks/queries/search';
import type { Position } from '../../../utils/geo';
import { clearRecentSearches, useRecentSearches } from '../recentSearches';
import { SuggestionCards } from './SuggestionCards';

type Props = { center: Position; onSubmit(text: string): void };

/** Shown while the search field is empty. */
export function SearchHome({ center, onSubmit }: Props) {
  const { t } = useTranslation();
  const plans = usePlans();
  const suggestions = useSuggestions(center);
  const recentTexts = useRecentSearches(state => state.texts);
  const canPlanHere = suggestions.data?.some(({ topic }) => topic === 'plan');

  return (
    <PagedList
      query={plans}
      keyExtractor={plan => plan.id}
      renderItem={({ item }) => <PlanRow plan={item} />}
      skeleton={<RowSkeletons count={3} />}
      onRefreshHeader={suggestions.refetch}
      empty={{
        icon: 'calendar',
        title: t('plans.emptyTitle'),
        message: t('plans.emptyMessage'),
        action: canPlanHere
          ? {
              label: t('plans.planDayHere'),
              variant: 'secondary',
              requiresNetwork: true,
              onPress: () => onSubmit(t('plans.planDayHere')),
            }
          : undefined,
      }}
      ListHeaderComponent={
        <View>
          <SuggestionCards center={center} onSubmit={onSubmit} />
          {recentTexts.length > 0 && (
            <SectionHeader
              title={t('search.recentSearches')}
              action={{
                label: t('search.clearRecent'),
                onPress: clearRecentSearches,
              }}
            />
          )}
          {recentTexts.map(text => (
            <ListRow
              key={text}
              icon="time-outline"
              title={text}
              requiresNetwork
              onPress={() => onSubmit(text)}
            />
          ))}
          <SectionHeader title={t('plans.yourPlans')} />
        </View>
      }
    />
  );
}
