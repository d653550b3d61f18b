import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type {
  PlaceSummary,
  PlanDay,
  PlanDetail,
  PlanStopDetail,
} from '../../../api/generated';
import { QueryFallback } from '../../../components/common/QueryFallback';
import { RowSkeletons } from '../../../components/common/Skeleton';
import { StateView } from '../../../components/common/StateView';
import { PlaceRow } from '../../../components/place/PlaceRow';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { MenuSheet } from '../../../components/sheets/MenuSheet';
import { Sheet } from '../../../components/sheets/Sheet';
import {
  useStopAlternatives,
  type StopEdit,
} from '../../../hooks/queries/plans';
import { formatDistance } from '../../../i18n/format';
import { calculateDistanceM } from '../../../utils/geo';
import { joinDetails } from '../../../utils/text';

/** The stop outlives `closed`, so that a closing sheet keeps its text. */
export type StopSheetState = {
  stop: PlanStopDetail;
  step: 'menu' | 'replace' | 'remove' | 'closed';
};

type Props = {
  plan: PlanDetail;
  day: PlanDay;
  state: StopSheetState;
  onChange(state: StopSheetState): void;
  onMoveStop(stopId: string, toIndex: number): void;
  onEdit(edit: StopEdit): void;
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

  function submitEdit(edit: StopEdit) {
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
            onPress: () => onChange({ stop, step: 'remove' }),
          },
        ]}
      />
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
      <ConfirmSheet
        isOpen={step === 'remove'}
        onClose={closeSheet}
        title={t('plans.removeTitle')}
        message={t('plans.removeMessage')}
        confirm={{
          label: t('plans.removeConfirm'),
          requiresNetwork: true,
          onPress: () => submitEdit({ type: 'remove', stopId: stop.id }),
        }}
      />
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
