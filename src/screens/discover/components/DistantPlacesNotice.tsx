import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { createThemedStyles } from '../../../styles/theme';
import { radii, spacing } from '../../../styles/tokens';
import { useFeedFilters } from '../feedFilters';

type Props = { hasNearbyPlaces: boolean };

/** Precedes the first card that is far from the feed's origin. */
export function DistantPlacesNotice({ hasNearbyPlaces }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { city, categories, scope } = useFeedFilters();
  const isFiltered = scope !== 'all' || categories.length > 0;
  const emptyKey = isFiltered ? 'noMatch' : 'none';

  return (
    <View style={styles.notice}>
      <Icon name="earth" size={26} tone="accent" />
      <View style={styles.text}>
        <AppText role="heading" variant="subhead">
          {t(`discover.distant.${hasNearbyPlaces ? 'end' : emptyKey}`, {
            origin: city?.name ?? t('discover.distant.user'),
          })}
        </AppText>
        <AppText variant="small" tone="textSecondary">
          {t('discover.distant.message')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1 },
}));
