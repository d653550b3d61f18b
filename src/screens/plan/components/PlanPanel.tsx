import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlanDay, PlanDetail } from '../../../api/generated';
import { SyncBanner } from '../../../components/outbox/SyncBanner';
import { Panel } from '../../../components/sheets/Panel';
import { useEditPlan } from '../../../hooks/queries/plans';
import { spacing } from '../../../styles/tokens';
import { NextStopButton } from './NextStopButton';
import { PlanHeader } from './PlanHeader';
import { StopList } from './StopList';
import { StopSheets, type StopSheetState } from './StopSheets';

/** Above `PANEL_FRACTION`, since the header and the footer leave less room for stops. */
export const PLAN_PANEL_FRACTION = 0.64;

type Props = {
  plan: PlanDetail;
  day: PlanDay;
  onSelectDay(index: number): void;
};

export function PlanPanel({ plan, day, onSelectDay }: Props) {
  const navigation = useNavigation();
  const editPlan = useEditPlan(plan.id);
  const [sheet, setSheet] = useState<StopSheetState | null>(null);
  const dayIndex = day.index;

  function moveStop(stopId: string, toIndex: number) {
    const stopIds = day.stops.map(stop => stop.id).filter(id => id !== stopId);
    stopIds.splice(toIndex, 0, stopId);
    editPlan.mutate({ type: 'reorder', stopIds });
  }

  return (
    <>
      <Panel
        fraction={PLAN_PANEL_FRACTION}
        footer={
          <NextStopButton plan={plan} day={day} onSelectDay={onSelectDay} />
        }
      >
        <BottomSheetScrollView>
          <View style={styles.content}>
            <PlanHeader
              plan={plan}
              day={day}
              onSelectDay={onSelectDay}
              onChangeStart={startMin =>
                editPlan.mutate({ type: 'start', dayIndex, startMin })
              }
            />
            <SyncBanner />
            <StopList
              day={day}
              onMoveStop={moveStop}
              onEditStop={stop => setSheet({ stop, step: 'menu' })}
              onAddStop={() =>
                navigation.navigate('AddPlanStops', {
                  planId: plan.id,
                  dayIndex,
                })
              }
            />
          </View>
        </BottomSheetScrollView>
      </Panel>
      {sheet && (
        <StopSheets
          plan={plan}
          day={day}
          state={sheet}
          onChange={setSheet}
          onMoveStop={moveStop}
          onEdit={editPlan.mutate}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
