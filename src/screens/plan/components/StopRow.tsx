import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import type { PlanStopDetail } from '../../../api/generated';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { ListRow } from '../../../components/common/ListRow';
import { StopThumbnail } from '../../../components/plan/StopThumbnail';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { formatDuration } from '../../../i18n/format';
import { createThemedStyles, useTheme } from '../../../styles/theme';
import { radii, sizes, spacing } from '../../../styles/tokens';
import { joinDetails } from '../../../utils/text';
import { formatTravel } from '../planText';

const TRAVEL_ROW_HEIGHT = 22;
/** Shorter than the panel's own threshold, so that the handle takes the gesture first. */
const DRAG_THRESHOLD = 4;

export type StopDrag = {
  fromIndex: number;
  toIndex: number;
  offset: number;
  rowHeight: number;
};

type Props = {
  stop: PlanStopDetail;
  index: number;
  stopCount: number;
  /** Shared by the day's rows, which make way for the dragged one. */
  drag: SharedValue<StopDrag | null>;
  onMove(toIndex: number): void;
  onEdit(): void;
};

function getRowOffset(drag: StopDrag | null, index: number): number {
  'worklet';
  if (!drag) {
    return 0;
  }
  const { fromIndex, toIndex, offset, rowHeight } = drag;
  if (index === fromIndex) {
    return offset;
  }
  const isPassed =
    index >= Math.min(fromIndex, toIndex) &&
    index <= Math.max(fromIndex, toIndex);
  return isPassed ? Math.sign(fromIndex - toIndex) * rowHeight : 0;
}

/** Its handle reorders by drag, and opens the stop's menu on a tap. */
export function StopRow({
  stop,
  index,
  stopCount,
  drag,
  onMove,
  onEdit,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { openPlace } = useOpenScreen();
  const isOnline = useIsOnline();
  const rowHeightRef = useRef(0);
  const wasDraggedRef = useRef(false);
  const { place, travel } = stop;
  const title = place?.title ?? t('plans.unavailable');

  function measureDrag(offset: number): StopDrag {
    const rowHeight = rowHeightRef.current + TRAVEL_ROW_HEIGHT;
    const nearestIndex = index + Math.round(offset / rowHeight);
    const toIndex = Math.max(0, Math.min(stopCount - 1, nearestIndex));
    return { fromIndex: index, toIndex, offset, rowHeight };
  }

  const dragGesture = Gesture.Pan()
    .enabled(isOnline && stopCount > 1)
    .minDistance(DRAG_THRESHOLD)
    .runOnJS(true)
    .onBegin(() => (wasDraggedRef.current = false))
    .onStart(() => (wasDraggedRef.current = true))
    .onUpdate(event => drag.set(measureDrag(event.translationY)))
    .onEnd((event, isCompleted) => {
      const { toIndex } = measureDrag(event.translationY);
      if (isCompleted && toIndex !== index) {
        onMove(toIndex);
      }
    })
    .onFinalize(() => drag.set(null));

  function handlePress() {
    if (!wasDraggedRef.current) {
      onEdit();
    }
    wasDraggedRef.current = false;
  }

  const rowStyle = useAnimatedStyle(() => ({
    zIndex: drag.get()?.fromIndex === index ? 1 : 0,
    transform: [{ translateY: getRowOffset(drag.get(), index) }],
  }));
  const travelStyle = useAnimatedStyle(() => ({ opacity: drag.get() ? 0 : 1 }));

  return (
    <>
      {travel && (
        <Animated.View style={[styles.travel, travelStyle]}>
          <View style={styles.travelIcon}>
            <Icon
              name={travel.mode === 'walk' ? 'walk-outline' : 'bus-outline'}
              size={16}
              tone="textTertiary"
            />
          </View>
          <AppText
            variant="captionBold"
            tone="textTertiary"
            style={styles.travelText}
          >
            {formatTravel(travel)}
          </AppText>
        </Animated.View>
      )}
      <Animated.View
        onLayout={event =>
          (rowHeightRef.current = event.nativeEvent.layout.height)
        }
        style={[styles.row, rowStyle]}
      >
        <ListRow
          title={title}
          tone={place ? 'text' : 'textSecondary'}
          subtitle={
            place
              ? joinDetails(
                  stop.occasion
                    ? t(`plans.occasions.${stop.occasion}`)
                    : t(`categories.${place.category}`),
                  formatDuration(stop.stayMin),
                )
              : t('plans.unavailableHint')
          }
          leading={<StopThumbnail place={place} stopNumber={index + 1} />}
          onPress={place ? () => openPlace(place.id) : onEdit}
          trailing={
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <IconButton
                  icon="reorder-two-outline"
                  color={colors.textSecondary}
                  label={t('plans.editStop', { title })}
                  requiresNetwork
                  onPress={handlePress}
                />
              </View>
            </GestureDetector>
          }
        />
      </Animated.View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    marginRight: -spacing.md,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surface,
  },
  travel: {
    minHeight: TRAVEL_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  travelIcon: { width: sizes.thumbnail, alignItems: 'center' },
  travelText: { flex: 1 },
}));
