import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import type { PlaceSummary, PlanStopDetail } from '../../../api/generated';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { ListRow } from '../../../components/common/ListRow';
import { StopThumbnail } from '../../../components/plan/StopThumbnail';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRoundedPosition } from '../../../hooks/useLocation';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { formatDistance, formatDuration } from '../../../i18n/format';
import { createThemedStyles, useTheme } from '../../../styles/theme';
import { radii, sizes, spacing, type ColorName } from '../../../styles/tokens';
import { calculateDistanceM } from '../../../utils/geo';
import { joinDetails } from '../../../utils/text';
import { formatDayTime, formatTravel } from '../planText';

const TRAVEL_ROW_HEIGHT = 22;
const TIME_CELL_WIDTH = 42;
const MAX_TIME_FONT_SCALE = 1.3;
/** Below `Pressable`'s 500 ms. An earlier movement scrolls the panel. */
const DRAG_DELAY_MS = 300;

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
  isNext: boolean;
  /** Whether the day's rows have a column of clock times. */
  hasTimes: boolean;
  /** Shared by the day's rows, which shift around the dragged row. */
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

type TimeCellProps = { arrivalMin?: number | null; tone?: ColorName };

/** Without `arrivalMin`, it only keeps the column's width. */
export function TimeCell({ arrivalMin, tone }: TimeCellProps) {
  const width =
    TIME_CELL_WIDTH *
    Math.min(useWindowDimensions().fontScale, MAX_TIME_FONT_SCALE);
  return (
    <View style={{ width }}>
      {typeof arrivalMin === 'number' && (
        <AppText
          variant="smallBold"
          tone={tone}
          maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
        >
          {formatDayTime(arrivalMin)}
        </AppText>
      )}
    </View>
  );
}

/** A long press starts a drag that reorders the day. */
export function StopRow({
  stop,
  index,
  stopCount,
  isNext,
  hasTimes,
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
  const { place, travel, arrivalMin, isVisited } = stop;
  const position = useRoundedPosition();
  const tone = place && !isVisited ? 'text' : 'textSecondary';
  const title = place?.title ?? t('plans.unavailable');

  function describeStop(stopPlace: PlaceSummary): string {
    const kind = stop.occasion
      ? t(`plans.occasions.${stop.occasion}`)
      : t(`categories.${stopPlace.category}`);
    const distance =
      isNext &&
      position &&
      formatDistance(calculateDistanceM(position, stopPlace));
    return joinDetails(
      isNext && t('plans.next'),
      isVisited ? t('plans.visited') : distance || kind,
      formatDuration(stop.stayMin),
    );
  }

  function measureDrag(offset: number): StopDrag {
    const rowHeight = rowHeightRef.current + TRAVEL_ROW_HEIGHT;
    const nearestIndex = index + Math.round(offset / rowHeight);
    const toIndex = Math.max(0, Math.min(stopCount - 1, nearestIndex));
    return { fromIndex: index, toIndex, offset, rowHeight };
  }

  const dragGesture = Gesture.Pan()
    .enabled(isOnline && stopCount > 1)
    .activateAfterLongPress(DRAG_DELAY_MS)
    .runOnJS(true)
    .onBegin(() => (wasDraggedRef.current = false))
    .onStart(() => {
      wasDraggedRef.current = true;
      drag.set(measureDrag(0));
    })
    .onUpdate(event => drag.set(measureDrag(event.translationY)))
    .onEnd((event, isCompleted) => {
      const { toIndex } = measureDrag(event.translationY);
      if (isCompleted && toIndex !== index) {
        onMove(toIndex);
      }
    })
    .onFinalize(() => drag.set(null));

  function handlePress(action: () => void) {
    if (!wasDraggedRef.current) {
      action();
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
          {hasTimes && <TimeCell />}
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
      <GestureDetector gesture={dragGesture} touchAction="pan-y">
        <Animated.View
          onLayout={event =>
            (rowHeightRef.current = event.nativeEvent.layout.height)
          }
          style={[styles.row, isNext && styles.nextRow, rowStyle]}
        >
          <ListRow
            title={title}
            tone={tone}
            subtitle={place ? describeStop(place) : t('plans.unavailableHint')}
            leadingLabel={
              typeof arrivalMin === 'number'
                ? formatDayTime(arrivalMin)
                : undefined
            }
            leading={
              <>
                {hasTimes && (
                  <TimeCell
                    arrivalMin={arrivalMin}
                    tone={isNext ? 'accent' : tone}
                  />
                )}
                <StopThumbnail
                  place={place}
                  stopNumber={index + 1}
                  isVisited={isVisited}
                />
              </>
            }
            onPress={() =>
              handlePress(place ? () => openPlace(place.id) : onEdit)
            }
            trailing={
              <IconButton
                icon="ellipsis-horizontal"
                color={colors.textSecondary}
                label={t('plans.editStop', { title })}
                requiresNetwork
                onPress={() => handlePress(onEdit)}
              />
            }
          />
        </Animated.View>
      </GestureDetector>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    marginHorizontal: -spacing.sm,
    paddingLeft: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  nextRow: { backgroundColor: colors.accentTint },
  travel: {
    minHeight: TRAVEL_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  travelIcon: { width: sizes.thumbnail, alignItems: 'center' },
  travelText: { flex: 1 },
}));
