import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AreaDetail } from '../../api/generated';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';

export function isViewerOwner(area: AreaDetail): boolean {
  return area.requiredPlaceCount === 0;
}

type Props = {
  area: AreaDetail;
  /** Renders one line, for the map's card. */
  isCompact?: boolean;
};

/** How far the viewer is from taking the area, or the owner's lead. */
export function AreaProgress(props: Props) {
  return isViewerOwner(props.area) ? (
    <OwnerLead {...props} />
  ) : (
    <TakeoverProgress {...props} />
  );
}

function OwnerLead({ area, isCompact }: Props) {
  const { t } = useTranslation();
  const isAtRisk = area.contest === 'at_risk';
  const tone = isAtRisk ? 'danger' : 'success';
  return (
    <View style={styles.column}>
      <View style={[styles.row, styles.wrap]}>
        <Icon
          name={isAtRisk ? 'alert-circle' : 'shield-checkmark'}
          size={isCompact ? 18 : 22}
          tone={tone}
        />
        <AppText
          variant={isCompact ? 'smallBold' : 'subhead'}
          tone={tone}
          style={styles.status}
        >
          {t(isAtRisk ? 'areas.contest.at_risk.label' : 'areas.safe')}
        </AppText>
        <AppText variant="smallBold" tone="textSecondary">
          {t('areas.leadPoints', { count: area.leadPoints })}
        </AppText>
      </View>
      {isAtRisk && !isCompact && (
        <AppText variant="small">{t('areas.atRiskHint')}</AppText>
      )}
    </View>
  );
}

function TakeoverProgress({ area, isCompact }: Props) {
  const { t } = useTranslation();
  const goal = t('areas.requiredPlaces', { count: area.requiredPlaceCount });
  const target = area.leaderScore + 1;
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
        {area.leaderScore > 0 && (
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
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  wrap: { flexWrap: 'wrap' },
  status: { flexGrow: 1 },
  fill: { flex: 1 },
  goal: { flexShrink: 1 },
});
