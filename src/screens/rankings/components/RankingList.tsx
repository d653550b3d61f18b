import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RankingRow } from '../../../api/generated';
import { RankingListRow } from '../../../components/area/RankingListRow';
import { AppText } from '../../../components/common/AppText';
import { Skeleton, SkeletonGroup } from '../../../components/common/Skeleton';
import { StateView } from '../../../components/common/StateView';
import { VirtualList } from '../../../components/common/VirtualList';
import type { RankingKind } from '../../../hooks/queries/rankings';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useMapNavigation } from '../../../hooks/useMapNavigation';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { radii, sizes, spacing } from '../../../styles/tokens';
import { Podium, PODIUM_SIZE } from './Podium';

const PODIUM_HEIGHT = 210;

type Props = {
  kind: RankingKind;
  rows: RankingRow[];
  onRefresh(): Promise<unknown>;
};

export function RankingList({ kind, rows, onRefresh }: Props) {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset() + spacing.lg;
  const refreshProps = usePullToRefresh(onRefresh);

  return (
    <VirtualList
      data={rows.slice(PODIUM_SIZE)}
      keyExtractor={row => String(row.rank)}
      renderItem={({ item }) => <UserRankingRow kind={kind} row={item} />}
      ListHeaderComponent={
        rows.length > 0 ? (
          <Podium kind={kind} rows={rows.slice(0, PODIUM_SIZE)} />
        ) : (
          <EmptyRanking kind={kind} />
        )
      }
      ListFooterComponent={
        <AppText
          variant="small"
          tone="textSecondary"
          isCentered
          style={styles.rule}
        >
          {t(`rankings.rule.${kind}`)}
        </AppText>
      }
      {...refreshProps}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...styles.content, paddingBottom }}
    />
  );
}

type UserRankingRowProps = { kind: RankingKind; row: RankingRow };

export function UserRankingRow({ kind, row }: UserRankingRowProps) {
  const { t } = useTranslation();
  return (
    <RankingListRow
      row={row}
      unit={t(`rankings.unit.${kind}`, { count: row.score })}
      subtitle={row.rank ? row.user?.displayName : t('rankings.unranked')}
    />
  );
}

function EmptyRanking({ kind }: Pick<Props, 'kind'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMap } = useMapNavigation();
  return (
    <StateView
      icon="trophy"
      title={t('rankings.emptyTitle')}
      message={t(`rankings.empty.${kind}`)}
      action={
        kind === 'places'
          ? {
              label: t('rankings.findPlace'),
              onPress: () => showMap({ type: 'explore' }),
            }
          : {
              label: t('map.emptyAction'),
              onPress: () => navigation.navigate('CreatePlace'),
            }
      }
    />
  );
}

export function RankingSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={PODIUM_HEIGHT} radius={radii.card} />
      {[0, 1, 2, 3].map(index => (
        <Skeleton key={index} height={sizes.header} radius={radii.control} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  rule: { paddingTop: spacing.md },
});
