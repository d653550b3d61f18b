import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { Touchable } from '../../../../components/common/Touchable';
import { PlaceImage } from '../../../../components/place/PlaceImage';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { formatCount } from '../../../../i18n/format';
import { createThemedStyles } from '../../../../styles/theme';
import { radii, sizes, spacing } from '../../../../styles/tokens';
import type { CityGroup } from './cityGroups';

const THUMBNAIL_COUNT = 3;
const THUMBNAIL_SIZE = 34;

type Props = {
  section: 'saved' | 'private';
  group: CityGroup;
  isExpanded: boolean;
  onToggle(): void;
};

export function CityHeader({
  section,
  group: { cityName, places },
  isExpanded,
  onToggle,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const city = cityName || t('myMap.unknownCity');

  return (
    <View style={[styles.header, !isExpanded && styles.collapsed]}>
      <Touchable
        label={t('myMap.city', { city, count: places.length })}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.toggle}
      >
        <AppText variant="subhead" numberOfLines={1} style={styles.name}>
          {city}
        </AppText>
        <View style={styles.badge}>
          <AppText variant="captionBold" tone="textSecondary">
            {formatCount(places.length)}
          </AppText>
        </View>
        {!isExpanded && (
          <View style={styles.thumbnails}>
            {places.slice(0, THUMBNAIL_COUNT).map(place => (
              <PlaceImage
                key={place.id}
                place={place}
                size="small"
                style={styles.thumbnail}
              />
            ))}
          </View>
        )}
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={16}
          tone="textTertiary"
        />
      </Touchable>
      {isExpanded && cityName !== '' && (
        <Touchable
          label={t('myMap.planDayIn', { city })}
          requiresNetwork
          onPress={() =>
            navigation.navigate('Search', {
              text: t(`myMap.planRequests.${section}`, { city }),
            })
          }
          style={styles.planButton}
        >
          <AppText
            variant="smallBold"
            tone={isOnline ? 'accent' : 'textTertiary'}
            maxFontSizeMultiplier={1.4}
          >
            {t('myMap.planDay')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  collapsed: {
    borderTopWidth: 1,
    borderColor: colors.border,
    paddingVertical: spacing.xs,
  },
  toggle: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceSecondary,
  },
  thumbnails: {
    flexDirection: 'row',
    marginLeft: 'auto',
    paddingLeft: spacing.sm,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    marginLeft: -6,
    borderRadius: 10,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  planButton: { minHeight: sizes.touchTarget, justifyContent: 'center' },
}));
