import { ActivityIndicator, View } from 'react-native';

import { Icon, type IconName } from '../../../components/common/Icon';
import { createThemedStyles, useTheme } from '../../../styles/theme';
import { radii, sizes, type ColorName } from '../../../styles/tokens';

type Props = { icon: IconName; tone?: ColorName; isLoading?: boolean };

export function IconTile({ icon, tone, isLoading }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.tile}>
      {isLoading ? (
        <ActivityIndicator color={colors.text} />
      ) : (
        <Icon name={icon} tone={tone} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceSecondary,
  },
}));
