import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryFallback } from '../../components/common/QueryFallback';
import { RowSkeletons, Skeleton } from '../../components/common/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { usePlan } from '../../hooks/queries/plans';
import { radii } from '../../styles/tokens';
import { PlanMap } from './components/PlanMap';
import { PlanPanel } from './components/PlanPanel';
import { PlanTopBar } from './components/PlanTopBar';

type Props = StaticScreenProps<{ planId: string }>;

export function PlanScreen({ route }: Props) {
  const { t } = useTranslation();
  const query = usePlan(route.params.planId);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const plan = query.data;
  // Removing the last day's only stop removes that day.
  const dayIndex = Math.min(selectedIndex, (plan?.days.length ?? 0) - 1);
  const day = plan?.days[dayIndex];

  if (!plan || !day) {
    return (
      <Screen>
        <ScrollBody>
          <QueryFallback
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
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <View style={styles.screen}>
      <PlanMap day={day} />
      <PlanTopBar plan={plan} />
      <PlanPanel
        plan={plan}
        day={day}
        dayIndex={dayIndex}
        onSelectDay={setSelectedIndex}
      />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
