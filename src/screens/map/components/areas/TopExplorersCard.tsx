import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { RankingRow } from '../../../../api/generated';
import { useAccount } from '../../../../auth/useSession';
import { ListRow } from '../../../../components/common/ListRow';
import { AvatarStack } from '../../../../components/user/Avatar';
import { useRanking } from '../../../../hooks/queries/rankings';
import { i18n } from '../../../../i18n';
import { MapCard } from '../MapDock';

const AVATAR_SIZE = 28;

function formatLeader(
  leader: RankingRow | undefined,
  viewerId: string,
): string {
  if (!leader) {
    return i18n.t('rankings.nobodyLeads');
  }
  const { user, score: count } = leader;
  if (user?.id === viewerId) {
    return i18n.t('rankings.viewerLeads', { count });
  }
  return i18n.t('rankings.userLeads', {
    name: user ? `@${user.username}` : i18n.t('rankings.anonymous'),
    count,
  });
}

export function TopExplorersCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewerId = useAccount().id;
  const rows = useRanking('week').data?.rows.filter(row => row.rank);
  const users = rows?.flatMap(row => row.user ?? []) ?? [];

  return (
    <MapCard>
      <ListRow
        title={t('rankings.topExplorers')}
        subtitle={
          rows ? formatLeader(rows[0], viewerId) : t('rankings.rule.week')
        }
        icon={users.length === 0 ? 'trophy-outline' : undefined}
        leading={
          users.length > 0 && <AvatarStack users={users} size={AVATAR_SIZE} />
        }
        hasChevron
        onPress={() => navigation.navigate('Rankings', { kind: 'week' })}
      />
    </MapCard>
  );
}
