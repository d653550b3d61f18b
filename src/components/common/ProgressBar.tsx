import { View } from 'react-native';

import { createThemedStyles } from '../../styles/theme';
import { radii } from '../../styles/tokens';

type Props = { label: string; /** From 0 to 1. */ fraction: number };

export function ProgressBar({ label, fraction }: Props) {
  const styles = useStyles();
  const percent = Math.round(Math.max(0, Math.min(1, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  fill: {
    height: '100%',
    borderRadius: radii.full,
    backgroundColor: colors.brand,
  },
}));
