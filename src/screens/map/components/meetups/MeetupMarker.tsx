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

const SIZE = { width: 72, height: 72 };
const ANCHOR = { x: 0.5, y: 0.5 };
const PULSE_DURATION_MS = 900;

type Props = {
  meetupId: string;
  lat: number;
  lng: number;
  title: string;
  meetupCount: number;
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
  isPulsing,
  onPress,
}: Props) {
  const { t } = useTranslation();
  const { map } = useNative();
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
      size={SIZE}
      anchor={ANCHOR}
      label={t('meetups.marker', { count: meetupCount, title })}
      contentKey={String(meetupCount)}
      isPulsing={isPulsing}
      zIndex={2}
      onPress={() => onPress(meetupId)}
    >
      <View style={styles.frame}>
        <Animated.View style={[styles.halo, haloStyle]} />
        <View style={styles.disc}>
          {meetupCount > 1 ? (
            <AppText
              variant="bodyBold"
              color={fixedColors.white}
              allowFontScaling={false}
            >
              {meetupCount > 99 ? '99+' : meetupCount}
            </AppText>
          ) : (
            <Icon name="people" size={20} color={fixedColors.white} />
          )}
        </View>
      </View>
    </map.Marker>
  );
});

const styles = StyleSheet.create({
  frame: { ...SIZE, alignItems: 'center', justifyContent: 'center' },
  halo: {
    ...SIZE,
    position: 'absolute',
    borderRadius: radii.full,
    backgroundColor: applyOpacity(fixedColors.meetup, 0.24),
  },
  disc: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: sizes.markerRing,
    borderColor: fixedColors.white,
    backgroundColor: fixedColors.meetup,
  },
});
