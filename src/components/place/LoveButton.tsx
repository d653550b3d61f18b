import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { PlaceSummary } from '../../api/generated';
import { useAccount } from '../../auth/useSession';
import { toggleLove } from '../../hooks/queries/places';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { fixedColors, radii, sizes } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Bounce } from '../common/Bounce';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { ParticleBurst } from './ParticleBurst';

type Props = {
  place: PlaceSummary;
  isOnPhoto?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** For the place's owner it only shows the count. */
export function LoveButton({ place, isOnPhoto, style }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const isOwner = useAccount().id === place.owner.id;
  const color = isOnPhoto ? fixedColors.white : colors.love;

  return (
    <Touchable
      role={isOwner ? 'img' : 'checkbox'}
      label={t(isOwner ? 'place.loveCount' : 'place.love', {
        count: place.loveCount,
      })}
      aria-checked={isOwner ? undefined : place.isLoved}
      disabled={isOwner}
      onPress={() => toggleLove(place)}
      style={[styles.button, isOnPhoto && styles.onPhoto, style]}
    >
      {/* The key keeps a recycled list row from animating another place's love. */}
      <ParticleBurst key={place.id} isActive={place.isLoved} color={color}>
        <Bounce isActive={place.isLoved}>
          <Icon
            name={place.isLoved ? 'heart' : 'heart-outline'}
            color={color}
          />
        </Bounce>
      </ParticleBurst>
      <AppText variant="smallBold" color={color}>
        {place.loveCount}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.full,
    backgroundColor: colors.loveTint,
  },
  onPhoto: { backgroundColor: fixedColors.scrim },
}));
