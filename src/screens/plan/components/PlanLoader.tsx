import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlanDetail } from '../../../api/generated';
import { RowSkeletons, Skeleton } from '../../../components/common/Skeleton';
import { FallbackScreen } from '../../../components/layout/FallbackScreen';
import { usePlan } from '../../../hooks/queries/plans';
import { radii } from '../../../styles/tokens';

type Props = { planId: string; children(plan: PlanDetail): ReactNode };

export function PlanLoader({ planId, children }: Props) {
  const { t } = useTranslation();
  const query = usePlan(planId);

  // The pending removal of a stop can leave no day, when another member removed the rest.
  if (query.data?.days.length) {
    return children(query.data);
  }
  return (
    <FallbackScreen
      query={query}
      skeleton={
        <>
          <Skeleton height={240} radius={radii.sheet} />
          <Skeleton width="55%" height={24} />
          <RowSkeletons count={4} />
        </>
      }
      notFound={{
        icon: 'calendar',
        title: t('plans.missingTitle'),
        message: t('plans.missingMessage'),
      }}
    />
  );
}
