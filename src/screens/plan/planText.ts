import type { PlanDay, PlanDetail, Travel } from '../../api/generated';
import { i18n } from '../../i18n';
import { formatDuration } from '../../i18n/format';

export function formatPlanTitle(plan: PlanDetail): string {
  return i18n.t('plans.title', {
    count: plan.days.length,
    city: plan.cityName,
  });
}

export function formatTravel({ mode, durationMin }: Travel): string {
  return i18n.t(`plans.${mode}`, { duration: formatDuration(durationMin) });
}

function formatDayText(day: PlanDay, dayIndex: number): string {
  const { t } = i18n;
  const stopLines = day.stops
    .flatMap(({ place, ...stop }) => (place ? { ...stop, place } : []))
    .flatMap(({ place, stayMin, travel }, stopIndex) => [
      ...(travel ? [`   ${formatTravel(travel)}`] : []),
      t('plans.shareStop', {
        number: stopIndex + 1,
        title: place.title,
        category: t(`categories.${place.category}`),
        duration: formatDuration(stayMin),
      }),
    ]);
  const heading = t('plans.shareDay', {
    number: dayIndex + 1,
    duration: formatDuration(day.totalMin),
  });
  return [heading, ...stopLines].join('\n');
}

/** The plain text that Share hands out. Unavailable stops are left out. */
export function formatPlanText(plan: PlanDetail): string {
  return [
    formatPlanTitle(plan),
    ...plan.days.map(formatDayText),
    i18n.t('plans.estimates'),
  ].join('\n\n');
}
