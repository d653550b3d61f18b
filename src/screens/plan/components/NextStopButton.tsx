import { useTranslation } from 'react-i18next';

import type { PlanDay, PlanDetail } from '../../../api/generated';
import { Button } from '../../../components/common/Button';
import { useNative } from '../../../native/NativeCapabilities';
import { showToast } from '../../../stores/toasts';
import { findNextStop } from '../planStops';

type Props = {
  plan: PlanDetail;
  day: PlanDay;
  onSelectDay(index: number): void;
};

export function NextStopButton({ plan, day, onSelectDay }: Props) {
  const { t } = useTranslation();
  const { sharing } = useNative();
  const place = findNextStop(day)?.place;
  const nextDayIndex = day.index + 1;

  if (place) {
    return (
      <Button
        icon="navigate"
        label={t('plans.directions')}
        accessibilityHint={place.title}
        onPress={() =>
          sharing.openDirections(place, place.title).catch(() =>
            showToast({
              kind: 'error',
              message: t('plans.directionsFailed'),
            }),
          )
        }
      />
    );
  }
  const hasNextDay = nextDayIndex < plan.days.length;
  return (
    <Button
      icon={hasNextDay ? 'arrow-forward' : 'checkmark'}
      label={
        hasNextDay
          ? t('plans.nextDay', { number: nextDayIndex + 1 })
          : t('plans.noNextStop')
      }
      disabled={!hasNextDay}
      onPress={() => onSelectDay(nextDayIndex)}
    />
  );
}
