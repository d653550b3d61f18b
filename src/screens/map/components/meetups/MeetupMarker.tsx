import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { useNative } from '../../../../native/NativeCapabilities';
import { fixedColors, radii, sizes } from '../../../../styles/tokens';
import { MeetupHalo } from './MeetupHalo';

const SIZE = { width: 72, height: 72 };
const ANCHOR = { x: 0.5, y: 0.5 };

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
        <MeetupHalo isPulsing={isPulsing} />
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
            <Icon name="calendar" color={fixedColors.white} />
          )}
        </View>
      </View>
    </map.Marker>
  );
});

const styles = StyleSheet.create({
  frame: { ...SIZE, alignItems: 'center', justifyContent: 'center' },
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
