import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCitySearch } from '../../../hooks/queries/cities';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useMapCenter } from '../../../hooks/useLocation';
import type { Position } from '../../../utils/geo';
import { parseMapLink } from '../../../utils/mapLinks/parseMapLink';
import { joinDetails } from '../../../utils/text';
import { Banner } from '../../common/Banner';
import { ListRow } from '../../common/ListRow';
import { QueryFallback } from '../../common/QueryFallback';
import { SearchField } from '../../common/SearchField';
import { RowSkeletons } from '../../common/Skeleton';
import { Sheet } from '../../sheets/Sheet';

const MAX_CITY_COUNT = 4;

type Props = {
  isOpen: boolean;
  onClose(): void;
  onChooseCity(city: Position): void;
  onChooseLink(position: Position, title: string | null): void;
};

export function PositionSearchSheet(props: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const link = parseMapLink(text);
  const position = link?.position;
  const cityText = useDebouncedValue(link ? '' : text.trim());

  function closeSheet() {
    setText('');
    props.onClose();
  }

  return (
    <Sheet
      isOpen={props.isOpen}
      onClose={closeSheet}
      title={t('privatePlace.search')}
    >
      <SearchField
        label={t('privatePlace.searchField')}
        value={text}
        onChangeText={setText}
      />
      {position && (
        <ListRow
          icon="location-outline"
          title={link.title ?? t('privatePlace.goToPosition')}
          subtitle={joinDetails(
            `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}`,
            link.isApproximate && t('privatePlace.approximate'),
          )}
          hasChevron
          onPress={() => {
            closeSheet();
            props.onChooseLink(position, link.title);
          }}
        />
      )}
      {link && !position && (
        <Banner
          icon="link-outline"
          title={t('privatePlace.unresolvedTitle')}
          message={t('privatePlace.unresolvedMessage')}
        />
      )}
      {!link && cityText !== '' && (
        <CityResults
          text={cityText}
          onChoose={city => {
            closeSheet();
            props.onChooseCity(city);
          }}
        />
      )}
    </Sheet>
  );
}

type CityResultsProps = { text: string; onChoose(city: Position): void };

function CityResults({ text, onChoose }: CityResultsProps) {
  const { t } = useTranslation();
  const query = useCitySearch(text, useMapCenter());

  if (!query.data) {
    return (
      <QueryFallback query={query} skeleton={<RowSkeletons count={2} />} />
    );
  }
  if (query.data.length === 0) {
    return <Banner icon="search" title={t('privatePlace.noCity')} />;
  }
  return query.data
    .slice(0, MAX_CITY_COUNT)
    .map(city => (
      <ListRow
        key={city.id}
        icon="business-outline"
        title={city.name}
        subtitle={joinDetails(city.regionName, city.countryName)}
        onPress={() => onChoose(city)}
      />
    ));
}
