import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import type { City, SearchMatches } from '../../../api/generated';
import { AppText } from '../../../components/common/AppText';
import { ListRow } from '../../../components/common/ListRow';
import { QueryFallback } from '../../../components/common/QueryFallback';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { PlaceRow } from '../../../components/place/PlaceRow';
import { useSearchMatches } from '../../../hooks/queries/search';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useMapNavigation } from '../../../hooks/useMapNavigation';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { focusMap } from '../../../stores/map';
import type { Position } from '../../../utils/geo';
import { joinDetails } from '../../../utils/text';
import { addRecentSearch } from '../recentSearches';

const CITY_ZOOM = 13;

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
  const { showMap } = useMapNavigation();

  function showCity(city: City) {
    focusMap({ positions: [city], maxZoom: CITY_ZOOM });
    showMap('explore');
  }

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
        <ListRow
          key={city.id}
          icon="business-outline"
          title={city.name}
          subtitle={joinDetails(city.regionName, city.countryName)}
          onPress={() => showCity(city)}
        />
      ))}
    </>
  );
}
