import { StyleSheet, View } from 'react-native';

import { fixedColors, radii, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = {
  text: string;
  icon: IconName;
  iconColor?: string;
  backgroundColor?: string;
};

/** A short label on top of a photo. */
export function PhotoPill({
  text,
  icon,
  iconColor = fixedColors.white,
  backgroundColor = fixedColors.scrim,
}: Props) {
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <Icon name={icon} size={13} color={iconColor} />
      <AppText
        variant="captionBold"
        color={fixedColors.white}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.full,
  },
  text: { flexShrink: 1 },
});
