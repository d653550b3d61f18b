import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SaveKind } from '../../api/generated';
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
  saveKind?: SaveKind | null;
  hasMeetupBadge?: boolean;
  /** The picture, which fills the ring. */
  children: ReactNode;
};

export function MarkerFrame({
  ringColor,
  badgeText,
  badgeIcon,
  saveKind,
  hasMeetupBadge,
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
            styles.topRight,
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
      {saveKind && (
        <View
          style={[
            styles.badge,
            styles.bottomRight,
            saveKind === 'been' && styles.visitedBadge,
          ]}
        >
          <Icon
            name={saveKind === 'been' ? 'checkmark-sharp' : 'bookmark'}
            size={saveKind === 'been' ? 14 : 10}
            color={fixedColors.white}
          />
        </View>
      )}
      {hasMeetupBadge && (
        <View style={[styles.badge, styles.meetupBadge]}>
          <Icon name="calendar" size={11} color={fixedColors.white} />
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
    minWidth: sizes.markerBadge + 2,
    height: sizes.markerBadge + 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: fixedColors.white,
    backgroundColor: fixedColors.ink,
  },
  topRight: { top: 1, right: 2 },
  bottomRight: { bottom: 3, right: 4 },
  visitedBadge: { backgroundColor: fixedColors.visitedBadge },
  meetupBadge: { top: 1, left: 2, backgroundColor: fixedColors.meetup },
  newBadge: { backgroundColor: fixedColors.newBadge },
  badgeText: { paddingHorizontal: 4 },
});
