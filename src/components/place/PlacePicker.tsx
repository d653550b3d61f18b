import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PlaceSummary } from '../../api/generated';
import { MAX_SEARCH_LENGTH } from '../../config/limits';
import {
  listPlaceSources,
  usePlaceChoices,
  type PlaceScope,
  type PlaceSource,
} from '../../hooks/queries/placeChoices';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { spacing } from '../../styles/tokens';
import { PagedList } from '../common/PagedList';
import { SearchField } from '../common/SearchField';
import { SegmentedControl } from '../common/SegmentedControl';
import { PlaceRow } from './PlaceRow';

type Props = { scope?: PlaceScope } & (
  | { onPick(place: PlaceSummary): void }
  | { renderPlace(place: PlaceSummary): ReactElement }
);

/** A screen's body that offers places: by name, nearby, or from the user's own map. */
export function PlacePicker({ scope = {}, ...props }: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const sources = listPlaceSources(scope);
  const [source, setSource] = useState(sources[0]);
  const searchText = useDebouncedValue(text.trim());
  const query = usePlaceChoices(source, searchText, scope);
  // The `private` section also holds the user's delayed and hidden public places.
  const isOffered = ({ visibility }: PlaceSummary) =>
    visibility === 'private'
      ? scope.hasPrivatePlaces
      : !!searchText || source !== 'private';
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
            options={sources.map(value => ({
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
        items={query.data?.filter(isOffered)}
        keyExtractor={place => place.id}
        renderItem={({ item }) =>
          'renderPlace' in props ? (
            props.renderPlace(item)
          ) : (
            <PlaceRow place={item} onPress={() => props.onPick(item)} />
          )
        }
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
