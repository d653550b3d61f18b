import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { PlaceTile } from '../../../components/place/PlaceTile';
import { useDuplicateCandidates } from '../../../hooks/queries/places';
import { createThemedStyles } from '../../../styles/theme';
import { radii, sizes, spacing } from '../../../styles/tokens';
import type { Position } from '../../../utils/geo';

const MAX_SHOWN_COUNT = 3;

type Props = { position: Position; ignoredPlaceId?: string };

export function DuplicatePrompt({ position, ignoredPlaceId }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data = [] } = useDuplicateCandidates(position);
  const places = data.filter(place => place.id !== ignoredPlaceId);

  if (places.length === 0) {
    return null;
  }
  return (
    <View style={styles.card}>
      <View style={styles.text}>
        <AppText role="heading" variant="bodyBold">
          {t('createPlace.duplicatesTitle')}
        </AppText>
        <AppText variant="small" tone="textSecondary">
          {t('createPlace.duplicatesMessage')}
        </AppText>
      </View>
      <View style={styles.tiles}>
        {places.slice(0, MAX_SHOWN_COUNT).map(place => (
          <View key={place.id} style={styles.tile}>
            <PlaceTile place={place} />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceSecondary,
  },
  text: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  tiles: { flexDirection: 'row' },
  tile: { width: sizes.control },
}));
