import type {
  AssistantRequest,
  Category,
  City,
  Interpretation,
  SearchFilter,
} from '../../api/generated';
import { i18n } from '../../i18n';
import { formatDistance } from '../../i18n/format';

export type Removal =
  { filter: SearchFilter } | { category: Category } | { termId: string };
export type FilterChip = { label: string; removal: Removal };

export function applyRemoval(
  request: AssistantRequest,
  removal: Removal,
): AssistantRequest {
  const {
    removedFilters = [],
    removedCategories = [],
    removedTerms = [],
  } = request;
  if ('filter' in removal) {
    return { ...request, removedFilters: [...removedFilters, removal.filter] };
  }
  return 'termId' in removal
    ? { ...request, removedTerms: [...removedTerms, removal.termId] }
    : {
        ...request,
        removedCategories: [...removedCategories, removal.category],
      };
}

function buildChip(
  filter: SearchFilter,
  label: string | null | undefined | false,
): FilterChip[] {
  return label ? [{ label, removal: { filter } }] : [];
}

/** "Positano, Italy", "Paris, Texas, United States" or "Singapore". */
function formatCity({ name, regionName, countryName }: City): string {
  return [...new Set([name, regionName, countryName])]
    .filter(Boolean)
    .join(', ');
}

export function listFilterChips(
  interpretation: Interpretation,
  isAtUserPosition: boolean,
): FilterChip[] {
  const { t } = i18n;
  const { dayCount, title, keywords, scope, radiusM, maxAgeHours } =
    interpretation;
  const quoteText = (text: string | null) =>
    text ? t('search.chips.words', { text }) : null;
  return [
    ...buildChip(
      'duration',
      dayCount !== null && t('search.chips.dayCount', { count: dayCount }),
    ),
    ...buildChip('title', quoteText(title)),
    ...interpretation.terms.map(({ id, label }) => ({
      label,
      removal: { termId: id },
    })),
    ...interpretation.excludedTerms.map(({ id, label }) => ({
      label: t('search.chips.excluded', { label }),
      removal: { termId: id },
    })),
    ...interpretation.excludedCategories.map(category => ({
      label: t('search.chips.excluded', {
        label: t(`search.categories.${category}`),
      }),
      removal: { category },
    })),
    ...buildChip('keywords', quoteText(keywords.join(' '))),
    ...buildChip(
      'scope',
      scope !== 'all' &&
        t(`search.chips.${scope}`, { name: interpretation.listName ?? '' }),
    ),
    ...buildChip(
      'unvisited',
      interpretation.isUnvisited && t('search.chips.unvisited'),
    ),
    ...buildChip(
      'recency',
      maxAgeHours !== null &&
        t('search.chips.recency', { count: Math.ceil(maxAgeHours / 24) }),
    ),
    ...buildChip(
      'radius',
      radiusM !== null &&
        t('search.chips.radius', { distance: formatDistance(radiusM) }),
    ),
    ...buildChip(
      'city',
      interpretation.city
        ? formatCity(interpretation.city)
        : interpretation.unknownCityName,
    ),
    ...buildChip(
      'nearby',
      interpretation.isNearby &&
        t(isAtUserPosition ? 'search.chips.nearUser' : 'search.chips.nearMap'),
    ),
  ];
}
