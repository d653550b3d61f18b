import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PlaceSummary } from '../../../../api/generated';
import { Banner } from '../../../../components/common/Banner';
import { ListRow } from '../../../../components/common/ListRow';
import { SearchField } from '../../../../components/common/SearchField';
import type { StateViewProps } from '../../../../components/common/StateView';
import { i18n } from '../../../../i18n';
import { formatCount } from '../../../../i18n/format';
import {
  clearPlaceFilter,
  usePlaceFilter,
} from '../../../../stores/placeFilter';
import { spacing } from '../../../../styles/tokens';
import { parseMapLink } from '../../../../utils/mapLinks/parseMapLink';
import { joinDetails } from '../../../../utils/text';
import { PlaceFilterChips } from './PlaceFilterChips';

export function buildNoMatchState(): StateViewProps {
  return {
    icon: 'search',
    isCompact: true,
    title: i18n.t('myMap.noMatchTitle'),
    message: i18n.t('myMap.noMatchMessage'),
    action: {
      variant: 'secondary',
      label: i18n.t('myMap.clearFilter'),
      onPress: clearPlaceFilter,
    },
    style: styles.noMatch,
  };
}

type Props = {
  /** The tab's places before filtering, from which the chips are drawn. */
  places: readonly PlaceSummary[];
  placeholder?: string;
  /** Beside the field. */
  children?: ReactNode;
};

export function FilterBar({ places, placeholder, children }: Props) {
  const { t } = useTranslation();
  const text = usePlaceFilter(filter => filter.text);
  const count = places.length;

  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <View style={styles.field}>
          <SearchField
            label={t('myMap.filterField')}
            placeholder={
              placeholder ??
              t('myMap.filterPlaceholder', {
                count,
                formattedCount: formatCount(count),
              })
            }
            value={text}
            onChangeText={newText => usePlaceFilter.setState({ text: newText })}
          />
        </View>
        {children}
      </View>
      <MapLinkRow text={text} />
      <PlaceFilterChips places={places} />
    </View>
  );
}

/** Offers a pasted map link or coordinate as a new private place. */
function MapLinkRow({ text }: { text: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const link = parseMapLink(text);
  if (!link) {
    return null;
  }
  const { position, title } = link;
  if (!position) {
    return (
      <Banner
        icon="link-outline"
        title={t('privatePlace.unresolvedTitle')}
        message={t('privatePlace.unresolvedMessage')}
      />
    );
  }
  return (
    <ListRow
      hasChevron
      icon="add-circle"
      tone="own"
      title={t('myMap.pinLink')}
      subtitle={joinDetails(
        title ?? `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}`,
        link.isApproximate && t('privatePlace.approximate'),
      )}
      onPress={() =>
        navigation.navigate('PrivatePlace', {
          position,
          title: title ?? undefined,
        })
      }
    />
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.xs, gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: { flex: 1 },
  noMatch: { paddingVertical: spacing.lg },
});
