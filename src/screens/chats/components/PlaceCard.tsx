import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MessagePlace } from '../../../api/generated';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { Photo } from '../../../components/common/Photo';
import { Touchable } from '../../../components/common/Touchable';
import { useDistanceLabel } from '../../../hooks/useLocation';
import { useMapNavigation } from '../../../hooks/useMapNavigation';
import { createThemedStyles } from '../../../styles/theme';
import { radii, spacing } from '../../../styles/tokens';
import { joinDetails } from '../../../utils/text';

const CARD_WIDTH = 250;

type Props = { place: MessagePlace; onLongPress?(): void };

export function PlaceCard({ place, onLongPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { showPlace } = useMapNavigation();
  const distance = useDistanceLabel(place);

  return (
    <Touchable
      label={t('chats.placeCard', { title: place.title })}
      onPress={() => showPlace(place)}
      onLongPress={onLongPress}
      style={[styles.frame, styles.card]}
    >
      <Photo photoKey={place.photoKey} size="medium" style={styles.photo} />
      <View style={styles.caption}>
        <AppText variant="bodyBold" numberOfLines={2}>
          {place.title}
        </AppText>
        <View style={styles.details}>
          <AppText variant="small" tone="textSecondary">
            {joinDetails(
              t(`categories.${place.category}`),
              distance ?? place.cityName,
            )}
          </AppText>
          <AppText variant="smallBold" tone="accent">
            {t('chats.openOnMap')}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

export function UnavailablePlaceCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.frame, styles.caption, styles.unavailable]}>
      <Icon name="location-outline" tone="textTertiary" />
      <AppText tone="textSecondary" style={styles.unavailableText}>
        {t('chats.placeUnavailable')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    maxWidth: '100%',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  card: { width: CARD_WIDTH },
  photo: { aspectRatio: 3 / 2 },
  caption: { padding: spacing.md },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  unavailable: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  unavailableText: { flexShrink: 1 },
}));
