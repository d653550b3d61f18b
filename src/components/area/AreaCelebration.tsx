import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAccount } from '../../auth/useSession';
import { useOwnedAreas } from '../../hooks/queries/areas';
import {
  fixedColors,
  MOTION_DURATION_MS,
  radii,
  sizes,
  spacing,
} from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Confetti } from './Confetti';

import Animated, { FadeInUp } from 'react-native-reanimated';

const DISPLAY_DURATION_MS = 4_000;

/**
 * Celebrates each area that the viewer takes. It watches the owned areas
 * instead of the socket, since a queued upload may arrive before the socket has reconnected.
 */
export function AreaCelebration() {
  const { id: viewerId, color } = useAccount();
  const isFocused = useIsFocused();
  const { data: areas } = useOwnedAreas(viewerId);
  const [celebratedAtMs, setCelebratedAtMs] = useState<number>();

  const ownedSince = areas?.[0]?.ownedSince;
  const takenAtMs = ownedSince ? Date.parse(ownedSince) : 0;
  if (areas && celebratedAtMs === undefined) {
    setCelebratedAtMs(takenAtMs);
  }
  const isVisible = isFocused && takenAtMs > (celebratedAtMs ?? Infinity);

  useEffect(() => {
    if (isVisible) {
      const timer = setTimeout(
        () => setCelebratedAtMs(takenAtMs),
        DISPLAY_DURATION_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [isVisible, takenAtMs]);

  return isVisible && <CelebrationCard key={takenAtMs} color={color} />;
}

function CelebrationCard({ color }: { color: string }) {
  const { t } = useTranslation();
  const top = useSafeAreaInsets().top + 2 * sizes.header + spacing.lg;
  const title = t('areas.celebrationTitle');
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <View style={[styles.position, { top }]}>
      <Confetti />
      <Animated.View
        entering={FadeInUp.duration(MOTION_DURATION_MS)}
        style={[styles.card, { backgroundColor: color }]}
      >
        <Icon name="flag" size={28} color={fixedColors.white} />
        <View style={styles.text}>
          <AppText variant="heading" color={fixedColors.white}>
            {title}
          </AppText>
          <AppText variant="small" color={fixedColors.white}>
            {t('areas.celebrationMessage')}
          </AppText>
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  card: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: sizes.markerRing,
    borderColor: fixedColors.white,
  },
  text: { flexShrink: 1 },
});
