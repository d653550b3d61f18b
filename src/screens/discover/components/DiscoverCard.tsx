import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DiscoverPlace } from '../../../api/generated';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { PlaceImage } from '../../../components/place/PlaceImage';
import { PhotoShade } from '../../../components/common/PhotoShade';
import { Touchable } from '../../../components/common/Touchable';
import { LoveButton } from '../../../components/place/LoveButton';
import { NewPlaceBadge } from '../../../components/place/NewPlaceBadge';
import { SaveCelebration } from '../../../components/place/SaveCelebration';
import { Avatar } from '../../../components/user/Avatar';
import { useDistanceLabel } from '../../../hooks/useLocation';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { applyOpacity } from '../../../styles/theme';
import { fixedColors, radii, sizes, spacing } from '../../../styles/tokens';
import { joinDetails } from '../../../utils/text';

const SAVE_BUTTONS = {
  unsaved: { icon: 'add', label: 'discover.add' },
  saved: { icon: 'bookmark', label: 'discover.saved' },
  been: { icon: 'checkmark-circle', label: 'discover.been' },
} as const;

type Props = {
  place: DiscoverPlace;
  /** The card grows beyond it for large text. */
  minHeight: number;
  onToggleSave(place: DiscoverPlace): void;
};

export function DiscoverCard({ place, minHeight, onToggleSave }: Props) {
  const { t } = useTranslation();
  const { openPlace, openProfile } = useOpenScreen();
  const distance = useDistanceLabel(place);
  const { owner, lovedBy } = place;
  const saveButton = SAVE_BUTTONS[place.saveKind ?? 'unsaved'];
  const details = joinDetails(
    place.cityName,
    distance,
    t(`categories.${place.category}`),
    lovedBy && t('discover.lovedBy', { name: lovedBy.displayName }),
  );

  return (
    <PlaceImage place={place} size="large" style={[styles.card, { minHeight }]}>
      <View style={styles.shade}>
        <PhotoShade maxOpacity={0.95} />
      </View>
      <View style={styles.header}>
        <Touchable
          label={t('discover.openProfile', { username: owner.username })}
          hitSlop={(sizes.touchTarget - sizes.chip) / 2}
          onPress={() => openProfile(owner.id)}
          style={styles.owner}
        >
          <Avatar user={owner} size={sizes.chip - spacing.sm} />
          <AppText
            variant="smallBold"
            color={fixedColors.white}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.username}
          >
            @{owner.username}
          </AppText>
        </Touchable>
        <View style={styles.badge}>
          <NewPlaceBadge createdAt={place.createdAt} />
        </View>
      </View>
      <Touchable
        label={`${place.title}, ${details}`}
        onPress={() => openPlace(place.id)}
        style={styles.caption}
      >
        <AppText
          variant="title"
          color={fixedColors.white}
          numberOfLines={3}
          maxFontSizeMultiplier={1.4}
          style={styles.shadowedText}
        >
          {place.title}
        </AppText>
        <AppText
          variant="small"
          color={fixedColors.white}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.shadowedText}
        >
          {details}
        </AppText>
      </Touchable>
      <View style={styles.actions}>
        <SaveCelebration place={place} style={styles.saveButton}>
          <Button
            variant="onPhoto"
            icon={saveButton.icon}
            label={t(saveButton.label)}
            onPress={() => onToggleSave(place)}
          />
        </SaveCelebration>
        <LoveButton place={place} isOnPhoto style={styles.loveButton} />
      </View>
    </PlaceImage>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, borderRadius: radii.sheet },
  // On a short card the gradient would start too low to darken the title's background.
  shade: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    height: '100%',
    minHeight: 480,
    pointerEvents: 'none',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
  },
  owner: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radii.full,
    backgroundColor: fixedColors.scrim,
  },
  badge: { flexShrink: 0 },
  username: { flexShrink: 1 },
  caption: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  shadowedText: { textShadowColor: fixedColors.scrim, textShadowRadius: 6 },
  actions: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  saveButton: { flex: 1 },
  loveButton: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: applyOpacity(fixedColors.white, 0.18),
  },
});
