import type { ComponentProps } from 'react';
import { View } from 'react-native';

import type { Category, PhotoSize } from '../../api/generated';
import { createThemedStyles } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { Photo } from '../common/Photo';
import { getFilledCategoryIcon } from './categories';

const ICON_SIZES: Record<PhotoSize, number> = {
  small: 22,
  medium: 36,
  large: 56,
};

export type PlaceImageSource = { photoKey: string | null; category?: Category };

type Props = Omit<ComponentProps<typeof Photo>, 'photoKey'> & {
  place: PlaceImageSource;
};

/** A place's photo, or its category when it is a private place without one. */
export function PlaceImage({ place, ...props }: Props) {
  const styles = useStyles();
  if (place.photoKey !== null) {
    return <Photo photoKey={place.photoKey} {...props} />;
  }
  return (
    <View style={[styles.frame, props.style]}>
      <View style={styles.icon}>
        <Icon
          name={getFilledCategoryIcon(place.category ?? 'other')}
          size={ICON_SIZES[props.size]}
          tone="own"
        />
      </View>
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
