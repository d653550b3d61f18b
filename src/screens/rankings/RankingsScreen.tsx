import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RankingRow } from '../../api/generated';
import { useAccount } from '../../auth/useSession';
import { Chip } from '../../components/common/Chip';
import { QueryFallback } from '../../components/common/QueryFallback';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useRanking, type RankingKind } from '../../hooks/queries/rankings';
import { useMapCity } from '../../hooks/useMapCity';
import { spacing } from '../../styles/tokens';
import {
  RankingList,
  RankingSkeleton,
  UserRankingRow,
} from './components/RankingList';

const KINDS = ['week', 'city', 'places', 'areas'] as const;
/** A lower rank is off screen, so the viewer's row is pinned below the list. */
const MAX_UNPINNED_RANK = 6;

type Props = StaticScreenProps<{ kind?: RankingKind } | undefined>;

function findPinnedRow(rows: RankingRow[], viewerId: string) {
  return rows.find(
    ({ user, rank }) =>
      user?.id === viewerId && (rank ?? Infinity) > MAX_UNPINNED_RANK,
  );
}

export function RankingsScreen({ route }: Props) {
  const { t } = useTranslation();
  const viewerId = useAccount().id;
  // A deep link may carry any text.
  const [kind, setKind] = useState<RankingKind>(
    KINDS.find(value => value === route.params?.kind) ?? 'week',
  );
  const { query: cityQuery, city, isZoomedToCity } = useMapCity();
  const [isWeekLocal, setIsWeekLocal] = useState(isZoomedToCity);
  const isLocal = kind === 'city' || (kind === 'week' && isWeekLocal);
  const query = useRanking(kind, isLocal ? city?.id : null);

  const rows = query.data?.rows;
  const pinnedRow = rows && findPinnedRow(rows, viewerId);
  const listedRows = rows?.at(-1) === pinnedRow ? rows?.slice(0, -1) : rows;

  return (
    <Screen
      title={t('rankings.title')}
      footer={
        pinnedRow &&
        !!listedRows?.length && <UserRankingRow kind={kind} row={pinnedRow} />
      }
    >
      <View style={styles.tabs}>
        <SegmentedControl<RankingKind>
          label={t('rankings.title')}
          options={KINDS.map(value => ({
            value,
            label:
              value === 'city' && city
                ? city.name
                : t(`rankings.kind.${value}`),
          }))}
          value={kind}
          onChange={setKind}
        />
        {kind === 'week' && (
          <View style={styles.scopes}>
            <Chip
              icon="location-outline"
              label={city?.name ?? t('rankings.kind.city')}
              isSelected={isWeekLocal}
              onPress={() => setIsWeekLocal(true)}
            />
            <Chip
              icon="earth-outline"
              label={t('rankings.world')}
              isSelected={!isWeekLocal}
              onPress={() => setIsWeekLocal(false)}
            />
          </View>
        )}
      </View>
      {listedRows ? (
        <RankingList
          key={`${kind}:${isLocal}`}
          kind={kind}
          rows={listedRows}
          onRefresh={query.refetch}
        />
      ) : (
        <ScrollBody>
          <QueryFallback
            query={isLocal && !city ? cityQuery : query}
            skeleton={<RankingSkeleton />}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scopes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  tabs: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
