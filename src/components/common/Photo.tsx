import { useMemo, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { PhotoSize } from '../../api/generated';
import { useSession } from '../../auth/useSession';
import { useNative } from '../../native/NativeCapabilities';
import { getQueuedPhoto } from '../../outbox/handlers/queuedPhoto';
import { useOutbox } from '../../outbox/store';
import { createThemedStyles } from '../../styles/theme';

type Props = {
  photoKey: string;
  /** The long side is 160, 640 or 1600 px: `small` up to 64 points, `medium` up to half a screen. */
  size: PhotoSize;
  resizeMode?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
  onLoadEnd?(): void;
  /** Drawn over the photo. */
  children?: ReactNode;
};

export function Photo({
  photoKey,
  size,
  resizeMode = 'cover',
  style,
  onLoadEnd,
  children,
}: Props) {
  const styles = useStyles();
  const { images, config, files } = useNative();
  const { token } = useSession();
  const queuedFileName = useOutbox(
    ({ entries }) =>
      entries
        .map(entry => getQueuedPhoto(entry.write))
        .find(photo => photo?.uploadId === photoKey)?.fileName,
  );
  const headers = useMemo(
    () => ({ Authorization: `Bearer ${token}` }),
    [token],
  );

  return (
    <View style={[styles.frame, style]}>
      <images.Image
        uri={
          queuedFileName
            ? files.getUri(queuedFileName)
            : `${config.apiUrl}/photos/${photoKey}?size=${size}`
        }
        headers={headers}
        resizeMode={resizeMode}
        onLoadEnd={onLoadEnd}
      />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.skeleton },
}));
