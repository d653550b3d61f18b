import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import type { PlanDay, PlanStopDetail } from '../../../api/generated';
import { AppText } from '../../../components/common/AppText';
import { formatDistance, formatDuration } from '../../../i18n/format';
import { createThemedStyles } from '../../../styles/theme';
import { radii, spacing } from '../../../styles/tokens';
import { joinDetails } from '../../../utils/text';
import { StopRow, type StopDrag } from './StopRow';

type Props = {
  day: PlanDay;
  onMoveStop(stopId: string, toIndex: number): void;
  onEditStop(stop: PlanStopDetail): void;
};

export function PlanDayCard({ day, onMoveStop, onEditStop }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const drag = useSharedValue<StopDrag | null>(null);
  const hasTravel = day.travelMin > 0;

  return (
    <View style={styles.card}>
      <View style={styles.summary}>
        <AppText variant="bodyBold">
          {joinDetails(
            t('plans.stopCount', { count: day.stops.length }),
            hasTravel && formatDistance(day.distanceM),
          )}
        </AppText>
        <AppText variant="bodyBold" tone="accent">
          {formatDuration(day.totalMin)}
        </AppText>
      </View>
      <View style={styles.divider} />
      <View>
        {day.stops.map((stop, index) => (
          <StopRow
            key={stop.id}
            stop={stop}
            index={index}
            stopCount={day.stops.length}
            drag={drag}
            onMove={toIndex => onMoveStop(stop.id, toIndex)}
            onEdit={() => onEditStop(stop)}
          />
        ))}
      </View>
      {hasTravel && (
        <AppText variant="small" tone="textSecondary">
          {t('plans.totals', {
            stay: formatDuration(day.stayMin),
            travel: formatDuration(day.travelMin),
          })}{' '}
          {t('plans.estimates')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  // iOS dashes a border only when all four sides have it.
  divider: {
    borderWidth: 0.5,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
}));
