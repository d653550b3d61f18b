import type { ComponentProps } from 'react';
import { View } from 'react-native';

import type { Category, JpegSize } from '../../api/generated';
import { createThemedStyles } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { Photo } from '../common/Photo';
import { getFilledCategoryIcon } from './categories';

const ICON_SIZES: Record<JpegSize, number> = {
  small: 22,
  medium: 36,
  large: 56,
};

export type PlaceImageSource = { photoKey: string | null; category?: Category };

type Props = Omit<ComponentProps<typeof Photo>, 'photoKey'> & {
  place: PlaceImageSource;
};

/** A place's photo. Its category shows until the photo loads, and for a private place without one. */
export function PlaceImage({ place: { photoKey, category }, ...props }: Props) {
  const styles = useStyles();
  const icon = (
    <View style={styles.icon}>
      <Icon
        name={getFilledCategoryIcon(category ?? 'other')}
        size={ICON_SIZES[props.size]}
        tone={photoKey === null ? 'own' : 'textSecondary'}
      />
    </View>
  );
  if (photoKey !== null) {
    return (
      <Photo photoKey={photoKey} placeholder={category && icon} {...props} />
    );
  }
  return (
    <View style={[styles.frame, props.style]}>
      {icon}
      {props.children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.ownTint },
  icon: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
