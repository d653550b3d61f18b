import { useEffect, useEffectEvent, useMemo, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { JpegSize } from '../../api/generated';
import { useSession } from '../../auth/useSession';
import { useThumbnailUri } from '../../hooks/useThumbnailUri';
import { useNative } from '../../native/NativeCapabilities';
import { getQueuedPhoto } from '../../outbox/handlers/queuedPhoto';
import { useOutbox } from '../../outbox/store';
import { createThemedStyles } from '../../styles/theme';

type Props = {
  photoKey: string;
  /** The long side is 160, 640 or 1600 px: `small` up to 64 points, `medium` up to half a screen. */
  size: JpegSize;
  resizeMode?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
  onLoadEnd?(): void;
  /** Drawn under the photo. */
  placeholder?: ReactNode;
  /** Drawn over the photo. */
  children?: ReactNode;
};

export function Photo({
  photoKey,
  size,
  resizeMode = 'cover',
  style,
  onLoadEnd,
  placeholder,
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
  const isThumbnail = size === 'small' && !queuedFileName;
  const thumbnailUri = useThumbnailUri(isThumbnail ? photoKey : null);
  const fullUri = queuedFileName
    ? files.getUri(queuedFileName)
    : `${config.apiUrl}/photos/${photoKey}?size=${size}`;
  const uri = isThumbnail ? thumbnailUri : fullUri;

  const reportLoadEnd = useEffectEvent(() => onLoadEnd?.());
  useEffect(() => {
    if (uri === null) {
      reportLoadEnd();
    }
  }, [uri]);

  return (
    <View style={[styles.frame, style]}>
      {placeholder}
      {!!uri && (
        <images.Image
          uri={uri}
          headers={headers}
          resizeMode={resizeMode}
          onLoadEnd={onLoadEnd}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.skeleton },
}));
