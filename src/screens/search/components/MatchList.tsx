import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import type { SearchMatches } from '../../../api/generated';
import { AppText } from '../../../components/common/AppText';
import { ListRow } from '../../../components/common/ListRow';
import { QueryFallback } from '../../../components/common/QueryFallback';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { CityRow } from '../../../components/place/CityRow';
import { PlaceRow } from '../../../components/place/PlaceRow';
import { useSearchMatches } from '../../../hooks/queries/search';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import type { Position } from '../../../utils/geo';
import { addRecentSearch } from '../recentSearches';

type Props = { text: string; center: Position; onSubmit(text: string): void };

/** Titles and cities that match the text while it is typed. */
export function MatchList({ text, center, onSubmit }: Props) {
  const { t } = useTranslation();
  const query = useSearchMatches(useDebouncedValue(text), center);
  return (
    <ScrollBody keyboardDismissMode="on-drag">
      <View>
        <ListRow
          icon="sparkles"
          tone="accent"
          title={t('search.ask', { text })}
          requiresNetwork
          onPress={() => onSubmit(text)}
        />
        {query.data && !query.isPaused ? (
          <Matches {...query.data} />
        ) : (
          <QueryFallback query={query} />
        )}
      </View>
    </ScrollBody>
  );
}

function Matches({ places, cities }: SearchMatches) {
  const { t } = useTranslation();
  const { openPlace } = useOpenScreen();

  if (places.length + cities.length === 0) {
    return <AppText tone="textSecondary">{t('search.noMatches')}</AppText>;
  }
  return (
    <>
      {places.length > 0 && <SectionHeader title={t('search.places')} />}
      {places.map(place => (
        <PlaceRow
          key={place.id}
          place={place}
          onPress={() => {
            Keyboard.dismiss();
            addRecentSearch(place.title);
            openPlace(place.id);
          }}
        />
      ))}
      {cities.length > 0 && <SectionHeader title={t('search.cities')} />}
      {cities.map(city => (
        <CityRow key={city.id} city={city} />
      ))}
    </>
  );
}
