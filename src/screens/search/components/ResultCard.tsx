import { StyleSheet, View } from 'react-native';

import type { MatchedPlace } from '../../../api/generated';
import { AppText } from '../../../components/common/AppText';
import { PlaceImage } from '../../../components/place/PlaceImage';
import { PhotoShade } from '../../../components/common/PhotoShade';
import { Skeleton, SkeletonGroup } from '../../../components/common/Skeleton';
import { Touchable } from '../../../components/common/Touchable';
import { NewPlaceBadge } from '../../../components/place/NewPlaceBadge';
import { useDistanceLabel } from '../../../hooks/useLocation';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { fixedColors, radii, spacing } from '../../../styles/tokens';
import { joinDetails } from '../../../utils/text';
import { describeReason } from '../answerText';

/** Half of the gap between cards; the grid's own padding makes up the gutter. */
export const CARD_MARGIN = spacing.xs;
const CARD_ASPECT_RATIO = 0.92;

type Props = { place: MatchedPlace };

export function ResultCard({ place }: Props) {
  const { openPlace } = useOpenScreen();
  const details = joinDetails(
    useDistanceLabel(place) ?? place.cityName,
    `@${place.owner.username}`,
  );
  const { heading, quote } = describeReason(place.reason);
  return (
    <Touchable
      label={[place.title, details, heading, quote].filter(Boolean).join(', ')}
      onPress={() => openPlace(place.id)}
      style={styles.cell}
    >
      <PlaceImage place={place} size="medium" style={styles.card}>
        <PhotoShade maxOpacity={1} />
        <View style={styles.badge}>
          <NewPlaceBadge createdAt={place.createdAt} />
        </View>
        <View style={styles.text}>
          <AppText
            variant="bodyBold"
            color={fixedColors.white}
            numberOfLines={2}
            style={styles.title}
            maxFontSizeMultiplier={1.4}
          >
            {place.title}
          </AppText>
          <AppText
            variant="captionBold"
            color={fixedColors.white}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {details}
          </AppText>
        </View>
      </PlaceImage>
      {!!heading && (
        <View style={styles.reason}>
          <AppText
            variant="captionBold"
            tone={place.reason.isExact ? 'accent' : 'textSecondary'}
            numberOfLines={2}
          >
            {heading}
          </AppText>
          {!!quote && (
            <AppText variant="caption" tone="textSecondary" numberOfLines={3}>
              {quote}
            </AppText>
          )}
        </View>
      )}
    </Touchable>
  );
}

export function ResultSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width="55%" height={38} radius={radii.full} />
      <Skeleton width="80%" />
      {[0, 1].map(row => (
        <View key={row} style={styles.skeletonRow}>
          <Skeleton height={190} radius={radii.card} style={styles.flexible} />
          <Skeleton height={190} radius={radii.card} style={styles.flexible} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  cell: { padding: CARD_MARGIN },
  card: {
    aspectRatio: CARD_ASPECT_RATIO,
    borderRadius: radii.card,
    backgroundColor: fixedColors.cameraControl,
  },
  badge: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  text: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.md,
  },
  // The shade is faint where a second line of title begins.
  title: { textShadowColor: fixedColors.scrim, textShadowRadius: 6 },
  reason: { padding: spacing.xs },
  skeletonRow: { flexDirection: 'row', gap: 2 * CARD_MARGIN },
  flexible: { flex: 1 },
});
