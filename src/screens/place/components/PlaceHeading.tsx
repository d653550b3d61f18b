import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PlaceSummary } from '../../../api/generated';
import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import { LoveButton } from '../../../components/place/LoveButton';
import { useDistanceLabel } from '../../../hooks/useLocation';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { sizes, spacing, typography } from '../../../styles/tokens';
import { joinDetails } from '../../../utils/text';

type Props = { place: PlaceSummary };

export function PlaceHeading({ place }: Props) {
  const { t } = useTranslation();
  const { openProfile } = useOpenScreen();
  const distanceLabel = useDistanceLabel(place);
  const ownerLabel = t('place.byOwner', { username: place.owner.username });

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.5}>
          {place.title}
        </AppText>
        <View style={styles.details}>
          <AppText variant="small" tone="textSecondary">
            {joinDetails(
              t(`categories.${place.category}`),
              distanceLabel ?? place.cityName,
              t('place.checkinCount', { count: place.checkinCount }),
            )}
          </AppText>
          <Touchable
            role="link"
            label={ownerLabel}
            hitSlop={(sizes.touchTarget - typography.small.lineHeight) / 2}
            onPress={() => openProfile(place.owner.id)}
            style={styles.owner}
          >
            <AppText variant="smallBold" tone="textSecondary" numberOfLines={1}>
              {ownerLabel}
            </AppText>
          </Touchable>
        </View>
      </View>
      {place.visibility === 'public' && <LoveButton place={place} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  owner: { maxWidth: '100%' },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
