import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { usePlan } from '../../../hooks/queries/plans';

type Props = { planId: string; isOpenedAutomatically: boolean };

export function OpenPlanButton({ planId, isOpenedAutomatically }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  // The answer put the plan in the cache, so it is absent only after a deletion.
  const isDeleted = !usePlan(planId).data;
  const openPlan = () => navigation.navigate('Plan', { planId });

  const handleArrival = useEffectEvent(() => {
    if (isOpenedAutomatically && isFocused) {
      openPlan();
    }
  });
  useEffect(() => handleArrival(), [planId]);

  return (
    <Button
      icon={isDeleted ? 'trash-outline' : 'map-outline'}
      label={t(isDeleted ? 'plans.deleted' : 'plans.open')}
      disabled={isDeleted}
      onPress={openPlan}
    />
  );
}
