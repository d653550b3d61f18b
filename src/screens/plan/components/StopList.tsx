import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import type { PlanDay, PlanStopDetail } from '../../../api/generated';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { formatDistance, formatDuration } from '../../../i18n/format';
import { createThemedStyles } from '../../../styles/theme';
import { radii, sizes } from '../../../styles/tokens';
import { findNextStop } from '../planStops';
import { StopRow, TimeCell, type StopDrag } from './StopRow';

type Props = {
  day: PlanDay;
  onMoveStop(stopId: string, toIndex: number): void;
  onEditStop(stop: PlanStopDetail): void;
  onAddStop(): void;
};

export function StopList({ day, onMoveStop, onEditStop, onAddStop }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const drag = useSharedValue<StopDrag | null>(null);
  const nextStop = findNextStop(day);
  const hasTimes = typeof day.startMin === 'number';

  return (
    <>
      <View>
        {day.stops.map((stop, index) => (
          <StopRow
            key={stop.id}
            stop={stop}
            index={index}
            stopCount={day.stops.length}
            isNext={stop === nextStop}
            hasTimes={hasTimes}
            drag={drag}
            onMove={toIndex => onMoveStop(stop.id, toIndex)}
            onEdit={() => onEditStop(stop)}
          />
        ))}
        <ListRow
          requiresNetwork
          title={t('plans.addStop')}
          tone="accent"
          leading={
            <>
              {hasTimes && <TimeCell />}
              <View style={styles.addTile}>
                <Icon name="add" tone="accent" />
              </View>
            </>
          }
          onPress={onAddStop}
        />
      </View>
      {day.travelMin > 0 && (
        <AppText variant="small" tone="textSecondary">
          {t('plans.totals', {
            stay: formatDuration(day.stayMin),
            travel: formatDuration(day.travelMin),
            distance: formatDistance(day.distanceM),
          })}{' '}
          {t('plans.estimates')}
        </AppText>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  addTile: {
    width: sizes.thumbnail,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.accentTint,
  },
}));
