import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { RankingRow } from '../../../../api/generated';
import { useAccount } from '../../../../auth/useSession';
import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { Touchable } from '../../../../components/common/Touchable';
import { AvatarStack } from '../../../../components/user/Avatar';
import { useRanking } from '../../../../hooks/queries/rankings';
import { useMapCity } from '../../../../hooks/useMapCity';
import { i18n } from '../../../../i18n';
import { createThemedStyles } from '../../../../styles/theme';
import { radii, spacing } from '../../../../styles/tokens';

const AVATAR_SIZE = 24;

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
  const styles = useStyles();
  const navigation = useNavigation();
  const viewerId = useAccount().id;
  const { city, isZoomedToCity } = useMapCity();
  const rows = useRanking(
    'week',
    isZoomedToCity ? city?.id : null,
  ).data?.rows.filter(row => row.rank);
  const users = rows?.flatMap(row => row.user ?? []) ?? [];

  const title =
    isZoomedToCity && city
      ? t('rankings.topExplorersInCity', { city: city.name })
      : t('rankings.topExplorers');
  const status = rows
    ? formatLeader(rows[0], viewerId)
    : t('rankings.rule.week');

  return (
    <Touchable
      label={`${title}, ${status}`}
      onPress={() => navigation.navigate('Rankings', { kind: 'week' })}
      style={styles.card}
    >
      {users.length > 0 ? (
        <AvatarStack users={users} size={AVATAR_SIZE} />
      ) : (
        <Icon name="trophy-outline" size={AVATAR_SIZE} />
      )}
      <AppText variant="captionBold" isCentered>
        {t('rankings.topExplorersShort')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ floatingSurface }) => ({
  card: {
    ...floatingSurface,
    width: 100,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.xs,
    borderRadius: radii.card,
  },
}));
