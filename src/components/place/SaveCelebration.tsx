import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { PlaceSummary } from '../../api/generated';
import { useTheme } from '../../styles/theme';
import { ParticleBurst } from './ParticleBurst';

/** Slightly more than a button's height. */
const BURST_RADIUS = 34;

type Props = {
  place: PlaceSummary;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Wraps a save button. The key keeps a recycled list row from animating for another place. */
export function SaveCelebration({ place, ...props }: Props) {
  const { colors } = useTheme();
  return (
    <ParticleBurst
      key={place.id}
      isActive={place.saveKind === 'saved'}
      color={colors.brand}
      radius={BURST_RADIUS}
      {...props}
    />
  );
}
