import { useWindowDimensions } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Icon, type IconName } from '../../../components/common/Icon';
import {
  Touchable,
  type TouchableProps,
} from '../../../components/common/Touchable';
import { createThemedStyles } from '../../../styles/theme';
import { radii, sizes, spacing } from '../../../styles/tokens';

/** At a font scale of 1. Four fit in a row 288 points wide. */
const MIN_TILE_WIDTH = 66;

/** Tiles share a row equally, and wrap before a label would be cut. */
export function useTileLayout() {
  const { fontScale } = useWindowDimensions();
  return { flexGrow: 1, flexBasis: MIN_TILE_WIDTH * fontScale };
}

type Props = Omit<TouchableProps, 'children'> & { icon: IconName };

export function ActionTile({ icon, style, ...props }: Props) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.tile, style]} {...props}>
      <Icon name={icon} />
      <AppText variant="captionBold" isCentered>
        {props.label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    minHeight: sizes.control + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
}));
