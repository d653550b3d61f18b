import type { Interpretation, MatchReason } from '../../api/generated';
import type { Answer } from '../../hooks/queries/search';
import { i18n } from '../../i18n';
import { formatDistance } from '../../i18n/format';
import { calculateDistanceM, type Position } from '../../utils/geo';
import { joinDetails } from '../../utils/text';

/** Beyond this distance, the reply omits "all within". */
const MAX_STATED_DISTANCE_M = 150_000;
const DISTANCE_STEP_M = 100;

function quoteWords(words: string[]): string {
  return words.map(text => i18n.t('search.chips.words', { text })).join(', ');
}

function describeExactPlaces(answer: Answer, center: Position): string {
  const { t } = i18n;
  const { city, title, scope, listName } = answer.interpretation;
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
    name: listName ?? '',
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
  // One place's distance matches its row. Several get an upper bound.
  const distance = formatDistance(
    count === 1 ? maxDistanceM : stepCount * DISTANCE_STEP_M,
  );
  return t('search.answer.within', { places, distance, count });
}

function describePlaces(answer: Answer, center: Position): string {
  const { t } = i18n;
  const places = answer.places.filter(place => place.reason.isExact);
  const count = answer.places.length - places.length;
  if (places.length === 0) {
    return t('search.answer.closest', { count });
  }
  const sentence = describeExactPlaces({ ...answer, places }, center);
  return count > 0
    ? `${sentence} ${t('search.answer.similar', { count })}`
    : sentence;
}

/** Describes how an answer with places differs from the request. Empty if it does not. */
export function describeNotices(answer: Answer): string {
  const { t } = i18n;
  const { interpretation, notices, relaxedFilters, plan } = answer;
  const noticeSentences = notices.map(notice => {
    switch (notice) {
      case 'no_match':
        return null;
      case 'day_count_clamped':
        return t('search.answer.clamped', {
          count: interpretation.dayCount ?? 0,
        });
      case 'plan_shortened':
        return t('search.answer.shortened', { count: plan?.days.length ?? 0 });
      default:
        return t(`search.notices.${notice}`, {
          words: quoteWords(answer.unmatchedWords),
          name: interpretation.unknownCityName ?? '',
        });
    }
  });
  const filterSentences = (['city', 'recency', 'radius', 'nearby'] as const)
    .filter(filter => relaxedFilters.includes(filter))
    .map(filter =>
      t(`search.relaxed.${filter}`, { city: interpretation.city?.name ?? '' }),
    );
  return [...noticeSentences, ...filterSentences].filter(Boolean).join(' ');
}

/** The assistant's reply to an answer that has places. */
export function describeAnswer(answer: Answer, center: Position): string {
  const { t } = i18n;
  const { plan } = answer;
  if (!plan) {
    return describePlaces(answer, center);
  }
  const count = plan.days.flatMap(day => day.stops).length;
  return t('search.answer.plan', {
    count: plan.days.length,
    stops: t('plans.stopCount', { count }),
    city: plan.cityName,
  });
}

/** The reason on a result's card: a heading and an excerpt of the note. */
export function describeReason({
  labels,
  noteExcerpt,
  isExact,
  isTitleMatch,
}: MatchReason) {
  const { t } = i18n;
  const label = joinDetails(...labels);
  const titleLabel = isTitleMatch ? t('search.reasons.title') : null;
  const conceptLabel = isExact ? label : t('search.reasons.similar', { label });
  return {
    heading: label ? conceptLabel : titleLabel,
    quote: noteExcerpt && quoteWords([noteExcerpt]),
  };
}

export function describeNoMatch(interpretation: Interpretation): string {
  const { t } = i18n;
  const { city, scope, keywords, terms, isNearby, radiusM, title } =
    interpretation;
  const isLocal = isNearby || radiusM !== null || title !== null;
  const area = city
    ? t('search.noMatch.inCity', { city: city.name })
    : t(isLocal ? 'search.noMatch.nearby' : 'search.noMatch.anywhere');
  return keywords.length > 0 && terms.length === 0 && scope === 'all'
    ? t('search.noMatch.words', { area, words: quoteWords(keywords) })
    : t(`search.noMatch.${scope}`, {
        area,
        name: interpretation.listName ?? '',
      });
}
