import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fixedColors, radii, sizes } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

/** Room for the badge and the tail, which Android would clip outside the marker. */
export const MARKER_SIZE = {
  width: sizes.marker + 20,
  height: sizes.marker + 14,
};

type Props = {
  ringColor?: string | null;
  badgeText?: string;
  badgeIcon?: IconName;
  /** The picture, which fills the ring. */
  children: ReactNode;
};

export function MarkerFrame({
  ringColor,
  badgeText,
  badgeIcon,
  children,
}: Props) {
  const backgroundColor = ringColor ?? fixedColors.white;
  return (
    <View style={styles.frame}>
      <View style={[styles.tail, { backgroundColor }]} />
      <View style={[styles.ring, { backgroundColor }]}>
        <View style={styles.picture}>{children}</View>
      </View>
      {(badgeText ?? badgeIcon) && (
        <View
          style={[
            styles.badge,
            !badgeText && badgeIcon === 'flame' && styles.newBadge,
          ]}
        >
          {badgeText ? (
            <AppText
              variant="captionBold"
              color={fixedColors.white}
              allowFontScaling={false}
              style={styles.badgeText}
            >
              {badgeText}
            </AppText>
          ) : (
            badgeIcon && (
              <Icon name={badgeIcon} size={12} color={fixedColors.white} />
            )
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...MARKER_SIZE, alignItems: 'center', paddingTop: 7 },
  ring: {
    width: sizes.marker,
    height: sizes.marker,
    padding: sizes.markerRing,
    borderRadius: radii.full,
    boxShadow: '0 1px 4px rgba(27, 23, 18, 0.3)',
  },
  picture: { flex: 1, overflow: 'hidden', borderRadius: radii.full },
  tail: {
    position: 'absolute',
    bottom: 2,
    width: 12,
    height: 12,
    borderRadius: 2,
    transform: [{ rotate: '45deg' }],
  },
  badge: {
    position: 'absolute',
    top: 1,
    right: 2,
    minWidth: sizes.markerBadge + 2,
    height: sizes.markerBadge + 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: fixedColors.white,
    backgroundColor: fixedColors.ink,
  },
  newBadge: { backgroundColor: fixedColors.newBadge },
  badgeText: { paddingHorizontal: 4 },
});
