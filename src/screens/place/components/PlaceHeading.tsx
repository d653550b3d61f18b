import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PlaceSummary } from '../../../api/generated';
import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import { LoveButton } from '../../../components/place/LoveButton';
import { Avatar } from '../../../components/user/Avatar';
import { useDistanceLabel } from '../../../hooks/useLocation';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { sizes, spacing } from '../../../styles/tokens';
import { joinDetails } from '../../../utils/text';

const AVATAR_SIZE = 24;

type Props = { place: PlaceSummary };

export function PlaceHeading({ place }: Props) {
  const { t } = useTranslation();
  const { openProfile } = useOpenScreen();
  const distanceLabel = useDistanceLabel(place);
  const ownerLabel = t(
    place.photoKey === null ? 'privatePlace.byOwner' : 'place.byOwner',
    { username: place.owner.username },
  );

  return (
    <View style={styles.heading}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.5}>
            {place.title}
          </AppText>
          <AppText variant="small" tone="textSecondary">
            <AppText variant="smallBold">{place.cityName}</AppText>
            {place.cityName !== '' && ' · '}
            {joinDetails(distanceLabel, t(`categories.${place.category}`))}
          </AppText>
        </View>
        {place.visibility === 'public' && <LoveButton place={place} />}
      </View>
      <View style={styles.details}>
        <Touchable
          role="link"
          label={ownerLabel}
          hitSlop={(sizes.touchTarget - AVATAR_SIZE) / 2}
          onPress={() => openProfile(place.owner.id)}
          style={styles.owner}
        >
          <Avatar user={place.owner} size={AVATAR_SIZE} />
          <AppText variant="smallBold" style={styles.ownerText}>
            {ownerLabel}
          </AppText>
        </Touchable>
        <AppText variant="small" tone="textSecondary">
          {t('place.checkinCount', { count: place.checkinCount })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  owner: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  ownerText: { flexShrink: 1 },
});
