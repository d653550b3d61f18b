import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PlaceSummary } from '../../api/generated';
import { MAX_SEARCH_LENGTH } from '../../config/limits';
import {
  PLACE_SOURCES,
  usePlaceChoices,
  type PlaceSource,
} from '../../hooks/queries/placeChoices';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { spacing } from '../../styles/tokens';
import { PagedList } from '../common/PagedList';
import { SearchField } from '../common/SearchField';
import { SegmentedControl } from '../common/SegmentedControl';
import { PlaceRow } from './PlaceRow';

type Props = {
  onPick(place: PlaceSummary): void;
};

/** A screen's body that offers public places: by name, nearby, or from the user's own map. */
export function PlacePicker({ onPick }: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [source, setSource] = useState<PlaceSource>('nearby');
  const searchText = useDebouncedValue(text.trim());
  const query = usePlaceChoices(source, searchText);
  const emptyKind = searchText ? 'noMatch' : 'empty';

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          label={t('placePicker.search')}
          value={text}
          maxLength={MAX_SEARCH_LENGTH}
          onChangeText={setText}
        />
        {!searchText && (
          <SegmentedControl<PlaceSource>
            label={t('placePicker.source')}
            options={PLACE_SOURCES.map(value => ({
              value,
              label: t(`placePicker.${value}`),
            }))}
            value={source}
            onChange={setSource}
          />
        )}
      </View>
      <PagedList
        key={source}
        query={query}
        items={query.data?.filter(place => place.visibility === 'public')}
        keyExtractor={place => place.id}
        renderItem={({ item }) => (
          <PlaceRow
            place={item}

            onPress={() => onPick(item)}
          />
        )}
        empty={{
          icon: searchText ? 'search' : 'location',
          title: t(`placePicker.${emptyKind}Title`),
          message: t(`placePicker.${emptyKind}Message`),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
