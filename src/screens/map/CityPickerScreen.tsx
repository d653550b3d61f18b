import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '../../components/common/QueryFallback';
import { SearchField } from '../../components/common/SearchField';
import { StateView } from '../../components/common/StateView';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { CityRow } from '../../components/place/CityRow';
import { useCitySearch } from '../../hooks/queries/cities';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useLastCameraStore } from '../../stores/map';

export function CityPickerScreen() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());

  return (
    <Screen title={t('map.chooseCity')}>
      <ScrollBody>
        <SearchField
          label={t('map.citySearch')}
          value={text}
          onChangeText={setText}
          autoFocus
        />
        {searchText ? (
          <CityResults text={searchText} />
        ) : (
          <StateView
            icon="earth"
            title={t('map.cityPromptTitle')}
            message={t('map.cityPromptMessage')}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

function CityResults({ text }: { text: string }) {
  const { t } = useTranslation();
  const camera = useLastCameraStore(state => state.camera);
  const query = useCitySearch(text, camera);

  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  if (query.data.length === 0) {
    return (
      <StateView
        icon="search"
        title={t('map.noCityTitle')}
        message={t('map.noCityMessage')}
      />
    );
  }
  return query.data.map(city => <CityRow key={city.id} city={city} />);
}
