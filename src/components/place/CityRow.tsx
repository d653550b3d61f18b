import { useTranslation } from 'react-i18next';

import type { City } from '../../api/generated';
import { useMapNavigation } from '../../hooks/useMapNavigation';
import { joinDetails } from '../../utils/text';
import { ListRow } from '../common/ListRow';

const CITY_ZOOM = 13;

type Props = {
  city: City;
  /** By default a press shows the city on the Explore map. */
  onSelect?(city: City): void;
};

export function CityRow({ city, onSelect }: Props) {
  const { t } = useTranslation();
  const { showMap } = useMapNavigation();

  function showCity() {
    showMap({ type: 'explore' }, { positions: [city], maxZoom: CITY_ZOOM });
  }

  return (
    <ListRow
      icon="business-outline"
      title={city.name}
      subtitle={joinDetails(
        city.nearbyCityName && t('map.nearCity', { city: city.nearbyCityName }),
        city.regionName,
        city.countryName,
      )}
      onPress={onSelect ? () => onSelect(city) : showCity}
    />
  );
}
