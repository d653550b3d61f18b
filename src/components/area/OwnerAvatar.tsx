import { View } from 'react-native';

import type { AreaSummary } from '../../api/generated';
import { createThemedStyles } from '../../styles/theme';
import { radii, sizes } from '../../styles/tokens';
import { Icon } from '../common/Icon';
import { Avatar } from '../user/Avatar';

type Props = { area: AreaSummary; size?: number };

/** The owner's avatar, or a flag for an area that has no owner. */
export function OwnerAvatar({ area, size = sizes.touchTarget }: Props) {
  const styles = useStyles();
  if (area.ownedSince) {
    return <Avatar user={area.owner} size={size} />;
  }
  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      <Icon name="flag-outline" size={size / 2} tone="accent" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accentTint,
  },
}));
