import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PlaceSummary } from '../../../api/generated';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { createThemedStyles } from '../../../styles/theme';
import { sizes, spacing } from '../../../styles/tokens';
import { PlaceMenu } from './PlaceMenu';

export const TOP_BAR_HEIGHT = sizes.touchTarget + 2 * spacing.md;

type Props = { place?: PlaceSummary; isOpaque: boolean };

/** Floats over the photo, and becomes a title bar once the photo has scrolled away. */
export function PlaceTopBar({ place, isOpaque }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const variant = isOpaque ? 'secondary' : 'onPhoto';

  return (
    <View style={[styles.bar, isOpaque && styles.opaque]}>
      {isOpaque && (
        <AppText
          aria-hidden
          variant="subhead"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {place?.title}
        </AppText>
      )}
      {place && <PlaceMenu place={place} variant={variant} />}
      <IconButton
        icon="close"
        variant={variant}
        label={t('common.close')}
        onPress={navigation.goBack}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    right: 0,
    height: TOP_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  opaque: {
    left: 0,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  title: { flex: 1, paddingLeft: spacing.xs },
}));
