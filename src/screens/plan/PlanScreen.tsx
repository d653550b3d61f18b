import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlanDetail } from '../../api/generated';
import { PlanLoader } from './components/PlanLoader';
import { PlanMap } from './components/PlanMap';
import { PlanPanel } from './components/PlanPanel';
import { PlanTopBar } from './components/PlanTopBar';
import { findCurrentDayIndex } from './planStops';

type Props = StaticScreenProps<{ planId: string }>;

export function PlanScreen({ route }: Props) {
  return (
    <PlanLoader planId={route.params.planId}>
      {plan => <PlanView key={plan.id} plan={plan} />}
    </PlanLoader>
  );
}

function PlanView({ plan }: { plan: PlanDetail }) {
  const [selectedIndex, setSelectedIndex] = useState(() =>
    findCurrentDayIndex(plan.days),
  );
  // Removing the last day's only stop removes that day.
  const day = plan.days[selectedIndex] ?? plan.days.at(-1);

  return (
    day && (
      <View style={styles.screen}>
        <PlanMap day={day} />
        <PlanTopBar plan={plan} />
        <PlanPanel plan={plan} day={day} onSelectDay={setSelectedIndex} />
      </View>
    )
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
