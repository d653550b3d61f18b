import { View } from 'react-native';

import { createThemedStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { Photo } from '../common/Photo';

const PHOTO_INDEXES = [0, 1, 2];

type Props = { photoKeys: string[]; height: number };

/** Three photos side by side. A missing one leaves an empty frame, so that cards line up. */
export function PreviewPhotos({ photoKeys, height }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.row, { height }]}>
      {PHOTO_INDEXES.map(index =>
        photoKeys[index] ? (
          <Photo
            key={index}
            photoKey={photoKeys[index]}
            size="medium"
            style={styles.frame}
          />
        ) : (
          <View key={index} style={styles.frame} />
        ),
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  frame: {
    flex: 1,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceSecondary,
  },
}));
