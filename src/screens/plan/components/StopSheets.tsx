import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type {
  PlaceSummary,
  PlanDay,
  PlanDetail,
  PlanStopDetail,
} from '../../../api/generated';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { QueryFallback } from '../../../components/common/QueryFallback';
import { RowSkeletons } from '../../../components/common/Skeleton';
import { StateView } from '../../../components/common/StateView';
import { PlaceRow } from '../../../components/place/PlaceRow';
import { MenuSheet } from '../../../components/sheets/MenuSheet';
import { Sheet } from '../../../components/sheets/Sheet';
import { MAX_PLAN_DAY_COUNT } from '../../../config/limits';
import {
  useStopAlternatives,
  type PlanEdit,
} from '../../../hooks/queries/plans';
import { formatDistance, formatDuration } from '../../../i18n/format';
import { calculateDistanceM } from '../../../utils/geo';
import { joinDetails } from '../../../utils/text';

const STAYS_MIN = [15, 30, 45, 60, 90, 120, 180, 240, 360];

/** `stop` stays set while `step` is `closed`, so that a closing sheet keeps its text. */
export type StopSheetState = {
  stop: PlanStopDetail;
  step: 'menu' | 'day' | 'stay' | 'replace' | 'closed';
};

type Props = {
  plan: PlanDetail;
  day: PlanDay;
  state: StopSheetState;
  onChange(state: StopSheetState): void;
  onMoveStop(stopId: string, toIndex: number): void;
  onEdit(edit: PlanEdit): void;
};

export function StopSheets({
  plan,
  day,
  state: { stop, step },
  onChange,
  onMoveStop,
  onEdit,
}: Props) {
  const { t } = useTranslation();
  const title = stop.place?.title ?? t('plans.unavailable');
  const index = day.stops.findIndex(({ id }) => id === stop.id);
  const closeSheet = () => onChange({ stop, step: 'closed' });

  const canAddDay =
    day.stops.length > 1 && plan.days.length < MAX_PLAN_DAY_COUNT;
  const otherDayIndexes = [
    ...plan.days.map(other => other.index).filter(other => other !== day.index),
    ...(canAddDay ? [plan.days.length] : []),
  ];

  function submitEdit(edit: PlanEdit) {
    closeSheet();
    onEdit(edit);
  }

  return (
    <>
      <MenuSheet
        isOpen={step === 'menu'}
        onClose={closeSheet}
        title={title}
        items={[
          index > 0 && {
            label: t('plans.moveEarlier'),
            icon: 'arrow-up',
            requiresNetwork: true,
            onPress: () => onMoveStop(stop.id, index - 1),
          },
          index < day.stops.length - 1 && {
            label: t('plans.moveLater'),
            icon: 'arrow-down',
            requiresNetwork: true,
            onPress: () => onMoveStop(stop.id, index + 1),
          },
          otherDayIndexes.length > 0 && {
            label: t('plans.moveToDay'),
            icon: 'calendar-outline',
            requiresNetwork: true,
            onPress: () => onChange({ stop, step: 'day' }),
          },
          stop.place !== null && {
            label: t('plans.changeStay'),
            icon: 'time-outline',
            requiresNetwork: true,
            onPress: () => onChange({ stop, step: 'stay' }),
          },
          {
            label: t('plans.replace'),
            icon: 'swap-horizontal',
            requiresNetwork: true,
            onPress: () => onChange({ stop, step: 'replace' }),
          },
          (plan.days.length > 1 || day.stops.length > 1) && {
            label: t('plans.remove'),
            icon: 'trash-outline',
            isDestructive: true,
            requiresNetwork: true,
            confirmation: {
              title: t('plans.removeTitle'),
              message: t('plans.removeMessage'),
              label: t('plans.removeConfirm'),
              onConfirm: closeConfirmation => {
                closeConfirmation();
                onEdit({ type: 'remove', stopId: stop.id });
              },
            },
          },
        ]}
      />
      <MenuSheet
        isOpen={step === 'day'}
        onClose={closeSheet}
        title={t('plans.moveToDay')}
        message={title}
        items={otherDayIndexes.map(dayIndex => ({
          label:
            dayIndex < plan.days.length
              ? t('plans.day', { number: dayIndex + 1 })
              : t('plans.newDay'),
          icon: dayIndex < plan.days.length ? 'calendar-outline' : 'add',
          requiresNetwork: true,
          onPress: () => onEdit({ type: 'move', stopId: stop.id, dayIndex }),
        }))}
      />
      <Sheet
        isOpen={step === 'stay'}
        onClose={closeSheet}
        title={t('plans.stayTitle')}
        message={title}
      >
        <ChipGroup
          label={t('plans.stayTitle')}
          values={STAYS_MIN}
          value={stop.stayMin}
          formatValue={formatDuration}
          onChange={stayMin =>
            submitEdit({ type: 'stay', stopId: stop.id, stayMin })
          }
        />
      </Sheet>
      <Sheet
        isOpen={step === 'replace'}
        onClose={closeSheet}
        title={t('plans.replaceTitle')}
        message={title}
      >
        <Alternatives
          planId={plan.id}
          stop={stop}
          onChoose={place =>
            submitEdit({ type: 'replace', stopId: stop.id, place })
          }
        />
      </Sheet>
    </>
  );
}

type AlternativesProps = {
  planId: string;
  stop: PlanStopDetail;
  onChoose(place: PlaceSummary): void;
};

function Alternatives({ planId, stop, onChoose }: AlternativesProps) {
  const { t } = useTranslation();
  const query = useStopAlternatives(planId, stop.id);

  if (!query.data) {
    return (
      <QueryFallback query={query} skeleton={<RowSkeletons count={4} />} />
    );
  }
  if (query.data.length === 0) {
    return (
      <StateView
        icon="swap-horizontal"
        title={t('plans.noAlternativesTitle')}
        message={t('plans.noAlternativesMessage')}
      />
    );
  }
  return (
    <View>
      {query.data.map(place => (
        <PlaceRow
          key={place.id}
          place={place}
          subtitle={joinDetails(
            t(`categories.${place.category}`),
            stop.place &&
              t('plans.distanceFromStop', {
                distance: formatDistance(calculateDistanceM(stop.place, place)),
              }),
          )}
          onPress={() => onChoose(place)}
        />
      ))}
    </View>
  );
}
