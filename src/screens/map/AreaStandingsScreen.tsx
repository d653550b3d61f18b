import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AreaStanding } from '../../api/generated';
import { useAccount } from '../../auth/useSession';
import {
  STANDING_APPEARANCES,
  type StandingKind,
} from '../../components/area/standingKinds';
import { AppText } from '../../components/common/AppText';
import { ListRow } from '../../components/common/ListRow';
import { Photo } from '../../components/common/Photo';
import { QueryFallback } from '../../components/common/QueryFallback';
import { StateView } from '../../components/common/StateView';
import { RouteSheet } from '../../components/sheets/RouteSheet';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useDistanceLabel } from '../../hooks/useLocation';
import { i18n } from '../../i18n';
import { radii, sizes, spacing } from '../../styles/tokens';
import { getCenter } from '../../utils/areaGeometry';
import { joinDetails } from '../../utils/text';
import { useNearestStandings } from './components/areas/useNearestStandings';

const SNAP_POINTS = ['60%', '100%'];

type Props = StaticScreenProps<{ kind: StandingKind }>;

export function AreaStandingsScreen({ route }: Props) {
  const { kind } = route.params;
  const { t } = useTranslation();
  const paddingBottom = useBottomInset() + spacing.lg;
  const query = useNearestStandings();
  const list = query.data?.[kind];

  return (
    <RouteSheet snapPoints={SNAP_POINTS}>
      <BottomSheetFlatList
        data={list?.areas}
        keyExtractor={(area: AreaStanding) => area.id}
        renderItem={({ item }: { item: AreaStanding }) => (
          <StandingRow area={item} />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <AppText role="heading" variant="heading">
              {t(`areas.standings.${kind}.title`)}
            </AppText>
            {!!list?.count && (
              <AppText variant="small" tone="textSecondary">
                {t(`areas.standings.${kind}.hint`)}
              </AppText>
            )}
          </View>
        }
        ListEmptyComponent={
          list ? (
            <StateView
              icon={STANDING_APPEARANCES[kind].icon}
              title={t('areas.standings.emptyTitle')}
              message={t(`areas.standings.${kind}.empty`)}
            />
          ) : (
            <QueryFallback query={query} />
          )
        }
        ListFooterComponent={
          list && list.count > list.areas.length ? (
            <AppText variant="small" tone="textSecondary" isCentered>
              {t('areas.standings.truncated', {
                shown: list.areas.length,
                count: list.count,
              })}
            </AppText>
          ) : null
        }
        contentContainerStyle={[styles.list, { paddingBottom }]}
      />
    </RouteSheet>
  );
}

function formatStatus(area: AreaStanding, viewerId: string): string {
  const count = Math.abs(area.scoreDifference);
  if (area.owner?.id === viewerId) {
    return joinDetails(
      area.contest && i18n.t('areas.contest.at_risk.label'),
      i18n.t('areas.leadPoints', { count }),
    );
  }
  const name = area.owner
    ? `@${area.owner.username}`
    : i18n.t('areas.anonymousOwner');
  return i18n.t('areas.standings.ownerLead', { name, count });
}

function StandingRow({ area }: { area: AreaStanding }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const distance = useDistanceLabel(getCenter(area.bounds));
  const status = formatStatus(area, useAccount().id);

  return (
    <ListRow
      hasChevron
      title={t('areas.standings.around', { title: area.placeTitle })}
      subtitle={`${joinDetails(area.cityName, distance)}\n${status}`}
      leading={
        <Photo
          photoKey={area.placePhotoKey}
          size="small"
          style={styles.thumbnail}
        />
      }
      onPress={() => navigation.navigate('Area', { areaId: area.id })}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  list: { paddingHorizontal: spacing.lg },
  thumbnail: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    borderRadius: radii.thumbnail,
  },
});
