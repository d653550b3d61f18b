import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AreaDetail } from '../../api/generated';
import { i18n } from '../../i18n';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';

export function isViewerOwner(area: AreaDetail): boolean {
  return area.requiredPlaceCount === 0;
}

function formatAreaGoal(area: AreaDetail): string {
  return isViewerOwner(area)
    ? i18n.t('areas.leadPoints', { count: area.leadPoints })
    : i18n.t('areas.requiredPlaces', { count: area.requiredPlaceCount });
}

type Props = {
  area: AreaDetail;
  /** One line, for the map's card. */ isCompact?: boolean;
};

/** How far the viewer is from taking the area, or the owner's lead. */
export function AreaProgress({ area, isCompact }: Props) {
  const { t } = useTranslation();
  const goal = formatAreaGoal(area);
  const target = area.leaderScore + (isViewerOwner(area) ? 0 : 1);
  const bar = <ProgressBar label={goal} fraction={area.viewerScore / target} />;

  if (isCompact) {
    return (
      <View style={styles.row}>
        <View style={styles.fill}>{bar}</View>
        <AppText variant="smallBold" tone="accent" style={styles.goal}>
          {goal}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.column}>
      <View style={styles.row}>
        <AppText variant="subhead" style={styles.fill}>
          {goal}
        </AppText>
        {area.leaderScore > 0 && !isViewerOwner(area) && (
          <AppText variant="smallBold" tone="textSecondary">
            {t('areas.scoreOfTarget', { score: area.viewerScore, target })}
          </AppText>
        )}
      </View>
      {bar}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  goal: { flexShrink: 1 },
});
