import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../../auth/useSession';
import { RankingListRow } from '../../../components/area/RankingListRow';
import { QueryFallback } from '../../../components/common/QueryFallback';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { RowSkeletons } from '../../../components/common/Skeleton';
import { useAreaRanking } from '../../../hooks/queries/areas';
import { joinDetails } from '../../../utils/text';

const COLLAPSED_ROW_COUNT = 3;

type Props = { areaId: string };

/** The first rows and the viewer's, until it is expanded. */
export function AreaRankingSection({ areaId }: Props) {
  const { t } = useTranslation();
  const viewerId = useAccount().id;
  const query = useAreaRanking(areaId);
  const [isExpanded, setIsExpanded] = useState(false);

  const rows = query.data?.rows ?? [];
  const collapsedRows = rows.filter(
    (row, index) => index < COLLAPSED_ROW_COUNT || row.user?.id === viewerId,
  );
  const toggle = {
    label: t(isExpanded ? 'areas.showFewer' : 'common.seeAll'),
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('areas.ranking')}
        action={collapsedRows.length < rows.length ? toggle : undefined}
      />
      {!query.data && (
        <QueryFallback
          query={query}
          skeleton={<RowSkeletons isRound count={COLLAPSED_ROW_COUNT} />}
        />
      )}
      {(isExpanded ? rows : collapsedRows).map(row => (
        <RankingListRow
          key={row.user?.id ?? row.rank}
          row={row}
          unit={t('rankings.unit.city', { count: row.score })}
          subtitle={joinDetails(
            t('common.placeCount', { count: row.placeCount }),
            t('areas.loveCount', { count: row.loveCount }),
          )}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 2 } });
