import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListDetail } from '../../../api/generated';
import { Button } from '../../../components/common/Button';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { Sheet } from '../../../components/sheets/Sheet';
import { LIST_STOPS_PER_DAY } from '../../../config/limits';
import { useCreateListPlan } from '../../../hooks/queries/plans';

const DAY_COUNTS = [1, 2, 3, 4, 5, 6, 7];

/** Opens the list's plan, after asking for its length if there is none yet. */
export function ListPlanButton({ list }: { list: ListDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createPlan = useCreateListPlan(list.id);
  const [isOpen, setIsOpen] = useState(false);
  const [dayCount, setDayCount] = useState(1);
  const { planId, placeCount } = list;

  function openPlan({ id }: { id: string }) {
    setIsOpen(false);
    navigation.navigate('Plan', { planId: id });
  }

  return (
    <>
      <Button
        requiresNetwork={!planId}
        icon="trail-sign-outline"
        label={t(planId ? 'plans.open' : 'lists.plan')}
        onPress={() => (planId ? openPlan({ id: planId }) : setIsOpen(true))}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('lists.planTitle')}
        message={t('lists.planMessage', {
          count: Math.min(placeCount, dayCount * LIST_STOPS_PER_DAY),
        })}
      >
        <ChipGroup
          label={t('lists.planTitle')}
          values={DAY_COUNTS.slice(0, placeCount)}
          value={dayCount}
          formatValue={count => t('plans.dayCount', { count })}
          onChange={setDayCount}
        />
        <Button
          requiresNetwork
          label={t('lists.makePlan')}
          isLoading={createPlan.isPending}
          onPress={() => createPlan.mutate(dayCount, { onSuccess: openPlan })}
        />
      </Sheet>
    </>
  );
}
