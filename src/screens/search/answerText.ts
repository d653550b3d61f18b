import type { AssistantAnswer, Interpretation } from '../../api/generated';
import { i18n } from '../../i18n';
import { formatDistance } from '../../i18n/format';
import { calculateDistanceM, type Position } from '../../utils/geo';

/** Beyond this, "all within" says nothing useful. */
const MAX_STATED_DISTANCE_M = 150_000;
const DISTANCE_STEP_M = 100;

function describePlaces(answer: AssistantAnswer, center: Position): string {
  const { t } = i18n;
  const { city, title, scope } = answer.interpretation;
  const [first] = answer.places;
  if (first && title === first.title) {
    return t('search.answer.title', { title, city: first.cityName });
  }
  const count = answer.places.length;
  const isOneCategory = answer.places.every(
    place => place.category === first?.category,
  );
  const category = first && isOneCategory ? first.category : 'other';
  const places = t(`search.scopes.${scope}`, {
    places: t(`search.counts.${category}`, { count }),
  });
  if (title) {
    return t('search.answer.nearPlace', { places, title });
  }
  if (city && !answer.relaxedFilters.includes('city')) {
    return t('search.answer.inCity', { places, city: city.name });
  }
  const maxDistanceM = Math.max(
    ...answer.places.map(place => calculateDistanceM(center, place)),
  );
  if (maxDistanceM > MAX_STATED_DISTANCE_M) {
    return t('search.answer.anywhere', { places });
  }
  const stepCount = Math.max(1, Math.ceil(maxDistanceM / DISTANCE_STEP_M));
  const distance = formatDistance(stepCount * DISTANCE_STEP_M);
  return t('search.answer.within', { places, distance, count });
}

/** The assistant's reply to an answer that has places: what it changed, then what it found. */
export function describeAnswer(
  answer: AssistantAnswer,
  center: Position,
): string {
  const { t } = i18n;
  const { interpretation, notices, plan } = answer;
  const sentences: string[] = answer.relaxedFilters.flatMap(filter =>
    filter === 'duration' || filter === 'scope' || filter === 'title'
      ? []
      : t(`search.relaxed.${filter}`, {
          words: interpretation.keywords.join(' '),
          city: interpretation.city?.name ?? '',
        }),
  );
  if (!plan) {
    return [...sentences, describePlaces(answer, center)].join(' ');
  }
  const count = plan.days.length;
  if (notices.includes('day_count_clamped')) {
    sentences.push(
      t('search.answer.clamped', { count: interpretation.dayCount ?? count }),
    );
  }
  if (notices.includes('plan_shortened')) {
    sentences.push(t('search.answer.shortened', { count }));
  }
  const stops = t('plans.stopCount', { count: answer.places.length });
  sentences.push(
    t('search.answer.plan', { count, stops, city: plan.cityName }),
  );
  return sentences.join(' ');
}

export function describeNoMatch(interpretation: Interpretation): string {
  const { t } = i18n;
  const { city, scope, keywords, categories, isNearby, radiusM, title } =
    interpretation;
  if (
    keywords.length > 0 &&
    categories.length === 0 &&
    scope === 'all' &&
    !city
  ) {
    return t('search.noMatch.words', { words: keywords.join(' ') });
  }
  const isLocal = isNearby || radiusM !== null || title !== null;
  const area = city
    ? t('search.noMatch.inCity', { city: city.name })
    : t(isLocal ? 'search.noMatch.nearby' : 'search.noMatch.anywhere');
  return t(`search.noMatch.${scope}`, { area });
}
