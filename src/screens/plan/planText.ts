import type {
  PlaceSummary,
  PlanDay,
  PlanDetail,
  PlanStopDetail,
  Travel,
} from '../../api/generated';
import { formatPlanTitle } from '../../components/plan/planTitle';
import { i18n } from '../../i18n';
import { formatDuration, formatTime } from '../../i18n/format';
import { joinDetails } from '../../utils/text';

/** Opens in a browser where no maps app claims it. */
const MAP_URL = 'https://www.google.com/maps/search/?api=1&query=';

/** `minutes` count from midnight. The date is fixed, since the phone's zone may skip an hour today. */
export function convertMinutesToDate(minutes: number): Date {
  return new Date(2000, 0, 1, 0, minutes);
}

export function formatDayTime(minutes: number): string {
  return formatTime(convertMinutesToDate(minutes));
}

export function formatTravel({ mode, durationMin }: Travel): string {
  return i18n.t(`plans.${mode}`, { duration: formatDuration(durationMin) });
}

export function formatDaySummary({
  stops,
  startMin,
  totalMin,
}: PlanDay): string {
  const { t } = i18n;
  const visitedCount = stops.filter(stop => stop.isVisited).length;
  const stopCount = stops.filter(stop => stop.place).length;
  return joinDetails(
    visitedCount > 0
      ? t('plans.visitedCount', { visitedCount, stopCount })
      : t('plans.stopCount', { count: stops.length }),
    typeof startMin === 'number'
      ? t('plans.endsAbout', { time: formatDayTime(startMin + totalMin) })
      : formatDuration(totalMin),
  );
}

/** A private place gets no link, since its position is the owner's alone. */
function listStopLines(
  {
    place,
    stayMin,
    travel,
    arrivalMin,
  }: PlanStopDetail & { place: PlaceSummary },
  stopIndex: number,
): string[] {
  const { t } = i18n;
  const stop = t('plans.shareStop', {
    number: stopIndex + 1,
    title: place.title,
    category: t(`categories.${place.category}`),
    duration: formatDuration(stayMin),
  });
  const mapUrl = `${MAP_URL}${place.lat.toFixed(5)}%2C${place.lng.toFixed(5)}`;
  return [
    ...(travel ? [`   ${formatTravel(travel)}`] : []),
    typeof arrivalMin === 'number'
      ? `${stop} ${t('plans.shareTime', { time: formatDayTime(arrivalMin) })}`
      : stop,
    ...(place.visibility === 'public' ? [`   ${mapUrl}`] : []),
  ];
}

function formatDayText(day: PlanDay, dayIndex: number): string {
  const stopLines = day.stops
    .flatMap(({ place, ...stop }) => (place ? { ...stop, place } : []))
    .flatMap(listStopLines);
  const heading = i18n.t('plans.shareDay', {
    number: dayIndex + 1,
    duration: formatDuration(day.totalMin),
  });
  return [heading, ...stopLines].join('\n');
}

/** The text for the share sheet, without unavailable stops. */
export function formatPlanText(plan: PlanDetail): string {
  return [
    formatPlanTitle(plan),
    ...plan.days.map(formatDayText),
    i18n.t('plans.estimates'),
  ].join('\n\n');
}
