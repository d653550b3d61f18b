import { View } from 'react-native';

import { createThemedStyles } from '../../styles/theme';
import { fixedColors, radii } from '../../styles/tokens';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  requiresNetwork?: boolean;
  onChange(value: boolean): void;
};

/** The whole row is the switch. */
export function SwitchRow({
  value,
  requiresNetwork,
  onChange,
  ...rowProps
}: Props) {
  const styles = useStyles();

  return (
    <Touchable
      role="switch"
      label={rowProps.title}
      aria-checked={value}
      requiresNetwork={requiresNetwork}
      onPress={() => onChange(!value)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, value && styles.trackOn]}>
            <View style={[styles.thumb, value && styles.thumbOn]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.full,
    backgroundColor: colors.textTertiary,
    opacity: 0.55,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.text, opacity: 1 },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.full,
    backgroundColor: fixedColors.white,
  },
  thumbOn: { backgroundColor: colors.textInverse },
}));
