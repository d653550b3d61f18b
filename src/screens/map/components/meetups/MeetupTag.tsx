import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MeetupMarker } from '../../../../api/generated';
import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import {
  getAnnotationFrame,
  type AnnotationSide,
} from '../../../../components/map/annotationFrame';
import { formatShortStart } from '../../../../components/meetup/meetupTime';
import { i18n } from '../../../../i18n';
import { useNative } from '../../../../native/NativeCapabilities';
import {
  fixedColors,
  radii,
  sizes,
  spacing,
  typography,
} from '../../../../styles/tokens';
import type { Size } from '../../../../utils/mercator';
import { estimateTextWidth } from '../../../../utils/textWidth';
import { MeetupHalo } from './MeetupHalo';
import { countMeetups } from './useMeetupMarkerActions';

const HALO_WIDTH = 6;
const ICON_SIZE = 13;
const TAIL_SIZE = 10;
/** The icon, the gap, the padding and the border. */
const CHROME_WIDTH = ICON_SIZE + spacing.xs + 2 * (spacing.sm + 2);

export function formatTagText(markers: MeetupMarker[], nowMs: number): string {
  const count = countMeetups(markers);
  return count > 1
    ? i18n.t('map.meetupCount', { count })
    : formatShortStart(markers[0]!.startsAt, nowMs);
}

export function getTagSize(text: string): Size {
  const textWidth = estimateTextWidth(text, typography.captionBold.fontSize);
  return {
    width: textWidth + CHROME_WIDTH + 2 * HALO_WIDTH,
    height: sizes.meetupMarker + 2 * HALO_WIDTH,
  };
}

type Props = {
  meetupId: string;
  lat: number;
  lng: number;
  title: string;
  meetupCount: number;
  text: string;
  side: AnnotationSide;
  isPulsing: boolean;
  /** Must be stable, so that an unchanged marker never re-renders. */
  onPress(meetupId: string): void;
};

/** A meetup's start beside the marker of its place, in Explore. */
export const MeetupTag = memo(function MeetupTagView({
  meetupId,
  lat,
  lng,
  title,
  meetupCount,
  text,
  side,
  isPulsing,
  onPress,
}: Props) {
  const { t } = useTranslation();
  const { map } = useNative();
  const { contentStyle, ...frame } = getAnnotationFrame(getTagSize(text), side);

  return (
    <map.Marker
      {...frame}
      position={{ lat, lng }}
      label={t('meetups.marker', { count: meetupCount, title })}
      contentKey={[text, side].join()}
      isPulsing={isPulsing}
      zIndex={0}
      onPress={() => onPress(meetupId)}
    >
      <View style={frame.size}>
        <View style={[styles.tag, contentStyle]}>
          <MeetupHalo isPulsing={isPulsing} />
          <View style={[styles.tail, styles[side]]} />
          <View style={styles.pill}>
            <Icon name="calendar" size={ICON_SIZE} color={fixedColors.white} />
            <AppText
              variant="captionBold"
              color={fixedColors.white}
              allowFontScaling={false}
              numberOfLines={1}
            >
              {text}
            </AppText>
          </View>
        </View>
      </View>
    </map.Marker>
  );
});

const styles = StyleSheet.create({
  tag: { alignItems: 'center', justifyContent: 'center', padding: HALO_WIDTH },
  pill: {
    alignSelf: 'stretch',
    height: sizes.meetupMarker,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 2,
    borderColor: fixedColors.white,
    borderRadius: radii.full,
    backgroundColor: fixedColors.meetup,
  },
  tail: {
    position: 'absolute',
    width: TAIL_SIZE,
    height: TAIL_SIZE,
    backgroundColor: fixedColors.meetup,
    transform: [{ rotate: '45deg' }],
  },
  right: { left: 2 },
  left: { right: 2 },
  below: { top: 2 },
  above: { bottom: 2 },
});
