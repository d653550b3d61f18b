import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { useNative } from '../../../../native/NativeCapabilities';
import { applyOpacity } from '../../../../styles/theme';
import { fixedColors, radii, sizes } from '../../../../styles/tokens';

/** `compact` hangs below its position, because a place's photo marker stands above it. */
const LAYOUTS = {
  regular: {
    size: { width: 72, height: 72 },
    anchor: { x: 0.5, y: 0.5 },
    discSize: sizes.touchTarget,
  },
  compact: {
    size: { width: 44, height: 44 },
    anchor: { x: 0.5, y: 0.15 },
    discSize: 30,
  },
};
const PULSE_DURATION_MS = 900;

type Props = {
  meetupId: string;
  lat: number;
  lng: number;
  title: string;
  meetupCount: number;
  variant: keyof typeof LAYOUTS;
  isPulsing: boolean;
  /** Must be stable, so that an unchanged marker never re-renders. */
  onPress(meetupId: string): void;
};

export const MeetupMarker = memo(function MeetupMarkerView({
  meetupId,
  lat,
  lng,
  title,
  meetupCount,
  variant,
  isPulsing,
  onPress,
}: Props) {
  const { t } = useTranslation();
  const { map } = useNative();
  const { size, anchor, discSize } = LAYOUTS[variant];
  // Android keeps the first frame as a bitmap, so the pulse starts from the full halo.
  const scale = useSharedValue(1);
  const haloStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    if (!isPulsing) {
      return;
    }
    const timing = {
      duration: PULSE_DURATION_MS,
      easing: Easing.inOut(Easing.quad),
    };
    scale.set(withRepeat(withTiming(0.68, timing), -1, true));
    return () => {
      cancelAnimation(scale);
      scale.set(1);
    };
  }, [isPulsing, scale]);

  return (
    <map.Marker
      position={{ lat, lng }}
      size={size}
      anchor={anchor}
      label={t('meetups.marker', { count: meetupCount, title })}
      contentKey={`${variant}:${meetupCount}`}
      isPulsing={isPulsing}
      zIndex={2}
      onPress={() => onPress(meetupId)}
    >
      <View style={[styles.frame, size]}>
        <Animated.View style={[styles.halo, haloStyle]} />
        <View style={[styles.disc, { width: discSize, height: discSize }]}>
          {meetupCount > 1 ? (
            <AppText
              variant={variant === 'compact' ? 'captionBold' : 'bodyBold'}
              color={fixedColors.white}
              allowFontScaling={false}
            >
              {meetupCount > 99 ? '99+' : meetupCount}
            </AppText>
          ) : (
            <Icon name="people" size={discSize / 2} color={fixedColors.white} />
          )}
        </View>
      </View>
    </map.Marker>
  );
});

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  halo: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.full,
    backgroundColor: applyOpacity(fixedColors.meetup, 0.24),
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: sizes.markerRing,
    borderColor: fixedColors.white,
    backgroundColor: fixedColors.meetup,
  },
});
