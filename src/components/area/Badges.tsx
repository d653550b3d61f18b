import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { UserSummary } from '../../api/generated';
import { useBadges } from '../../hooks/queries/rankings';
import { formatCount } from '../../i18n/format';
import { useTheme } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Icon } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';
import { Skeleton, SkeletonGroup } from '../common/Skeleton';
import { TextButton } from '../common/TextButton';
import { Touchable } from '../common/Touchable';

const CARD_HEIGHT = 116;
const APPEARANCES = {
  places: { icon: 'camera', tone: 'accent', tint: 'accentTint' },
  areas: { icon: 'flag', tone: 'violet', tint: 'violetTint' },
} as const;

type Props = { user: UserSummary };

export function Badges({ user }: Props) {
  const { t } = useTranslation();
  const { data: badges, fetchStatus, refetch } = useBadges(user.id);

  if (!badges && fetchStatus === 'fetching') {
    return (
      <SkeletonGroup style={styles.row}>
        <Skeleton
          height={CARD_HEIGHT}
          radius={radii.card}
          style={styles.fill}
        />
        <Skeleton
          height={CARD_HEIGHT}
          radius={radii.card}
          style={styles.fill}
        />
      </SkeletonGroup>
    );
  }
  if (!badges) {
    return (
      <Banner icon="alert-circle" title={t('rankings.badgesFailed')}>
        <TextButton
          requiresNetwork
          label={t('common.tryAgain')}
          onPress={refetch}
        />
      </Banner>
    );
  }
  const { placesLevel, requiredPhotoCount, areasRank } = badges;
  return (
    <View style={styles.row}>
      <BadgeCard
        kind="places"
        title={t('rankings.placesBadge', { level: placesLevel })}
        subtitle={t('rankings.requiredPhotos', {
          count: requiredPhotoCount,
          level: placesLevel + 1,
        })}
        fraction={1 - requiredPhotoCount / badges.photosPerLevel}
      />
      <BadgeCard
        kind="areas"
        title={t('rankings.areasBadge', { level: badges.ownedAreaCount })}
        subtitle={
          areasRank
            ? t('rankings.worldRank', { rank: formatCount(areasRank) })
            : t('rankings.firstAreaHint')
        }
      />
    </View>
  );
}

type BadgeCardProps = {
  kind: keyof typeof APPEARANCES;
  title: string;
  subtitle: string;
  /** Progress to the next level, from 0 to 1. */
  fraction?: number;
};

function BadgeCard({ kind, title, subtitle, fraction }: BadgeCardProps) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { icon, tone, tint } = APPEARANCES[kind];

  return (
    <Touchable
      label={`${title}, ${subtitle}`}
      onPress={() =>
        navigation.dispatch(StackActions.push('Rankings', { kind }))
      }
      style={[styles.card, { backgroundColor: colors[tint] }]}
    >
      <View style={styles.cardHeader}>
        <View style={[styles.icon, { backgroundColor: colors[tone] }]}>
          <Icon name={icon} tone="textInverse" />
        </View>
        <View style={styles.fill}>
          {fraction !== undefined && (
            <ProgressBar label={subtitle} fraction={fraction} />
          )}
        </View>
        <Icon name="chevron-forward" size={16} tone={tone} />
      </View>
      <AppText variant="bodyBold">{title}</AppText>
      <AppText variant="small" tone="textSecondary">
        {subtitle}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingVertical: 0 },
  fill: { flex: 1 },
  card: {
    flex: 1,
    minHeight: CARD_HEIGHT,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  cardHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  icon: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
  },
});
