import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { City } from '../../api/generated';
import { ListRow } from '../../components/common/ListRow';
import { CityPicker } from '../../components/place/CityPicker';
import { useFeedFilters } from './feedFilters';

export function DiscoverCityScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function selectCity(city: City | null) {
    useFeedFilters.setState({
      city: city && { name: city.name, lat: city.lat, lng: city.lng },
    });
    navigation.goBack();
  }

  return (
    <CityPicker prompt={t('discover.cityPrompt')} onSelect={selectCity}>
      <ListRow
        icon="navigate-outline"
        title={t('discover.nearby')}
        onPress={() => selectCity(null)}
      />
    </CityPicker>
  );
}
