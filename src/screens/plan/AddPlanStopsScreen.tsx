import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PlaceMultiPicker } from '../../components/place/PlaceMultiPicker';
import { MAX_PLAN_DAY_STOP_COUNT } from '../../config/limits';
import { useAddPlanStops } from '../../hooks/queries/plans';
import { PlanLoader } from './components/PlanLoader';
import { listPlaces } from './planStops';

type Props = StaticScreenProps<{ planId: string; dayIndex: number }>;

export function AddPlanStopsScreen({ route }: Props) {
  const { planId, dayIndex } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addStops = useAddPlanStops(planId);

  return (
    <PlanLoader planId={planId}>
      {({ days, listId }) => (
        <PlaceMultiPicker
          title={t('plans.addToDay', { number: dayIndex + 1 })}
          scope={{
            center: listPlaces(days.slice(0, dayIndex + 1)).at(-1),
            // The other members could not see a private stop.
            ...(listId ? { listId } : { hasPrivatePlaces: true }),
          }}
          existingIds={listPlaces(days).map(place => place.id)}
          existingLabel={t('plans.alreadyAdded')}
          maxCount={
            MAX_PLAN_DAY_STOP_COUNT - (days[dayIndex]?.stops.length ?? 0)
          }
          limitMessage={t('errors.plan_day_stop_limit_reached')}
          isSubmitting={addStops.isPending}
          onSubmit={placeIds =>
            addStops.mutate(
              { placeIds, dayIndex },
              { onSuccess: navigation.goBack },
            )
          }
        />
      )}
    </PlanLoader>
  );
}
