import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { City } from '../../api/generated';
import { useCitySearch } from '../../hooks/queries/cities';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useLastCameraStore } from '../../stores/map';
import { QueryFallback } from '../common/QueryFallback';
import { SearchField } from '../common/SearchField';
import { StateView } from '../common/StateView';
import { Screen } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';
import { CityRow } from './CityRow';

type Props = {
  prompt: string;
  /** By default a choice shows the city on the map. */
  onSelect?(city: City): void;
  /** Rows above `prompt`, while nothing is typed. */
  children?: ReactNode;
};

/** Renders a full screen. */
export function CityPicker({ prompt, onSelect, children }: Props) {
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
          <CityResults text={searchText} onSelect={onSelect} />
        ) : (
          <>
            {children}
            <StateView
              icon="earth"
              title={t('map.cityPromptTitle')}
              message={prompt}
            />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}

function CityResults({
  text,
  onSelect,
}: { text: string } & Pick<Props, 'onSelect'>) {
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
  return query.data.map(city => (
    <CityRow key={city.id} city={city} onSelect={onSelect} />
  ));
}
