import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AreaDetail } from '../../../api/generated';
import {
  AreaProgress,
  isViewerOwner,
} from '../../../components/area/AreaProgress';
import { OwnerAvatar } from '../../../components/area/OwnerAvatar';
import { AppText } from '../../../components/common/AppText';
import { i18n } from '../../../i18n';
import { formatCount, formatDate } from '../../../i18n/format';
import { applyOpacity, createThemedStyles } from '../../../styles/theme';
import { radii, sizes, spacing } from '../../../styles/tokens';

const TINT_OPACITY = 0.14;
const COUNT_UNITS = [
  ['placeCount', 'areas.placeUnit'],
  ['loveCount', 'areas.loveUnit'],
  ['explorerCount', 'areas.explorerUnit'],
] as const;

function formatLeader(area: AreaDetail): string {
  if (isViewerOwner(area)) {
    return i18n.t('areas.ledByViewer');
  }
  if (area.owner) {
    return i18n.t('areas.ledByUser', { username: area.owner.username });
  }
  return i18n.t(area.ownedSince ? 'areas.ledByAnonymous' : 'areas.unowned');
}

type Props = { area: AreaDetail };

export function AreaSummaryCard({ area }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tint = area.owner && {
    backgroundColor: applyOpacity(area.owner.color, TINT_OPACITY),
  };

  return (
    <View style={[styles.card, tint]}>
      <View style={styles.row}>
        <OwnerAvatar area={area} size={sizes.control} />
        <View style={styles.fill}>
          <AppText role="heading" variant="heading">
            {formatLeader(area)}
          </AppText>
          <AppText variant="small" tone="textSecondary">
            {area.ownedSince
              ? t('areas.ownedSince', { date: formatDate(area.ownedSince) })
              : t('areas.unownedHint')}
          </AppText>
        </View>
      </View>
      <View style={styles.progress}>
        <AreaProgress area={area} />
        <AppText variant="caption" tone="textSecondary">
          {t('areas.scoringRule')}
        </AppText>
      </View>
      <View style={styles.row}>
        {COUNT_UNITS.map(([field, unitKey]) => (
          <View key={field} accessible style={styles.fill}>
            <AppText variant="heading" isCentered>
              {formatCount(area[field])}
            </AppText>
            <AppText
              variant="captionBold"
              tone="textSecondary"
              maxFontSizeMultiplier={1.3}
              isCentered
            >
              {t(unitKey, { count: area[field] })}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceSecondary,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  progress: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
}));
