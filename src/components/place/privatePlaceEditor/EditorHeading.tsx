import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNearestCity } from '../../../hooks/queries/cities';
import { useDistanceLabel } from '../../../hooks/useLocation';
import { createThemedStyles } from '../../../styles/theme';
import { radii, spacing } from '../../../styles/tokens';
import type { Position } from '../../../utils/geo';
import { joinDetails } from '../../../utils/text';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';

type Props = { title: string; position: Position; hint?: string };

export function EditorHeading({ title, position, hint }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const city = useNearestCity(position).data;
  const distance = useDistanceLabel(position);
  const details = joinDetails(
    city?.name,
    distance && t('privatePlace.distance', { distance }),
  );

  return (
    <View>
      <View style={styles.row}>
        <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        <View style={styles.badge}>
          <Icon name="lock-closed" size={13} tone="own" />
          <AppText variant="captionBold" tone="own">
            {t('privatePlace.onlyYou')}
          </AppText>
        </View>
      </View>
      {/* The space keeps the line's height, and so the map's, while the city loads. */}
      <AppText variant="small" tone="textSecondary" numberOfLines={1}>
        {hint ?? (details || ' ')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.full,
    backgroundColor: colors.ownTint,
  },
}));
