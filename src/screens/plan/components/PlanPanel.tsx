import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import type { PlanDay, PlanDetail } from '../../../api/generated';
import { AppText } from '../../../components/common/AppText';
import { Chip } from '../../../components/common/Chip';
import { TextButton } from '../../../components/common/TextButton';
import { SyncBanner } from '../../../components/outbox/SyncBanner';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { Panel } from '../../../components/sheets/Panel';
import { useDeletePlan, useEditPlanStops } from '../../../hooks/queries/plans';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { showToast } from '../../../stores/toasts';
import { spacing } from '../../../styles/tokens';
import { formatPlanTitle } from '../planText';
import { PlanDayCard } from './PlanDayCard';
import { StopSheets, type StopSheetState } from './StopSheets';

type Props = {
  plan: PlanDetail;
  day: PlanDay;
  dayIndex: number;
  onSelectDay(index: number): void;
};

export function PlanPanel({ plan, day, dayIndex, onSelectDay }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paddingBottom = useBottomInset() + spacing.sm;
  const editStops = useEditPlanStops(plan.id);
  const deletePlan = useDeletePlan(plan.id);
  const [sheet, setSheet] = useState<StopSheetState | null>(null);
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);

  function moveStop(stopId: string, toIndex: number) {
    const stopIds = day.stops.map(stop => stop.id).filter(id => id !== stopId);
    stopIds.splice(toIndex, 0, stopId);
    editStops.mutate({ type: 'reorder', stopIds });
  }

  function handleDeleted() {
    navigation.goBack();
    showToast({ message: t('plans.deleted') });
  }

  return (
    <>
      <Panel>
        <BottomSheetScrollView>
          <View style={[styles.content, { paddingBottom }]}>
            <View style={styles.header}>
              <AppText
                role="heading"
                variant="heading"
                maxFontSizeMultiplier={1.5}
                style={styles.title}
              >
                {formatPlanTitle(plan)}
              </AppText>
              {plan.days.length > 1 && (
                <ScrollView
                  horizontal
                  role="radiogroup"
                  aria-label={t('plans.days')}
                  showsHorizontalScrollIndicator={false}
                  style={styles.dayScroller}
                  contentContainerStyle={styles.dayChips}
                >
                  {plan.days.map((_day, index) => (
                    <Chip
                      key={index}
                      role="radio"
                      label={t('plans.day', { number: index + 1 })}
                      isSelected={index === dayIndex}
                      onPress={() => onSelectDay(index)}
                    />
                  ))}
                </ScrollView>
              )}
            </View>
            <SyncBanner />
            <PlanDayCard
              day={day}
              onMoveStop={moveStop}
              onEditStop={stop => setSheet({ stop, step: 'menu' })}
            />
            <TextButton
              tone="danger"
              label={t('plans.delete')}
              requiresNetwork
              onPress={() => setIsDeleteOpen(true)}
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
          onEdit={editStops.mutate}
        />
      )}
      <ConfirmSheet
        isOpen={isDeleteOpen}
        onClose={() => setIsDeleteOpen(false)}
        title={t('plans.deleteTitle')}
        message={t('plans.deleteMessage')}
        confirm={{
          label: t('common.delete'),
          requiresNetwork: true,
          isLoading: deletePlan.isPending,
          onPress: () =>
            deletePlan.mutate(undefined, { onSuccess: handleDeleted }),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
  dayScroller: { flexGrow: 0, maxWidth: '100%' },
  dayChips: { gap: spacing.sm, paddingVertical: 3 },
});
