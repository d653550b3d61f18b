import { View } from 'react-native';

import { createThemedStyles } from '../../styles/theme';
import { radii, sizes } from '../../styles/tokens';
import { Icon, type IconName } from '../common/Icon';
import { Photo } from '../common/Photo';

type Props = { photoKey?: string; icon?: IconName };

export function ListThumbnail({ photoKey, icon = 'albums-outline' }: Props) {
  const styles = useStyles();
  return photoKey ? (
    <Photo photoKey={photoKey} size="small" style={styles.thumbnail} />
  ) : (
    <View style={styles.thumbnail}>
      <Icon name={icon} size={24} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnail: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceSecondary,
  },
}));
