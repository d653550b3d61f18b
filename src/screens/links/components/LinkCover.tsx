import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LinkPreview } from '../../../api/generated';
import { AppText } from '../../../components/common/AppText';
import { Photo } from '../../../components/common/Photo';
import { PhotoShade } from '../../../components/common/PhotoShade';
import { Avatar } from '../../../components/user/Avatar';
import { createThemedStyles } from '../../../styles/theme';
import { fixedColors, radii, spacing } from '../../../styles/tokens';
import { joinDetails } from '../../../utils/text';

export const COVER_HEIGHT = 240;

export function LinkCover({ preview }: { preview: LinkPreview }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { targetType, inviter, places } = preview;
  const photoKey = places.find(place => place.photoKey)?.photoKey;
  const color = photoKey ? fixedColors.white : undefined;
  const isPlan = targetType === 'plan';
  const dayCount = places.at(-1)?.dayNumber ?? 1;

  return (
    <View style={styles.cover}>
      {photoKey && (
        <Photo photoKey={photoKey} size="large" style={StyleSheet.absoluteFill}>
          <PhotoShade />
        </Photo>
      )}
      <View style={styles.inviter}>
        <Avatar user={inviter} size={30} />
        <AppText variant="smallBold" style={styles.inviterText}>
          {t(isPlan ? 'links.sharedBy' : 'links.invitedBy', {
            name: inviter.displayName,
          })}
        </AppText>
      </View>
      <View style={styles.caption}>
        <AppText
          role="heading"
          variant="title"
          color={color}
          maxFontSizeMultiplier={1.4}
        >
          {isPlan
            ? t('links.planTitle', { count: dayCount, city: preview.title })
            : preview.title}
        </AppText>
        {/* A display name is not unique, so the username says who is asking. */}
        <AppText variant="small" color={color}>
          {joinDetails(
            `@${inviter.username}`,
            !preview.schedule &&
              t('links.placeCount', { count: preview.placeCount }),
          )}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: {
    minHeight: COVER_HEIGHT,
    justifyContent: 'space-between',
    padding: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.accentTint,
  },
  inviter: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    maxWidth: '100%',
    padding: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  inviterText: { flexShrink: 1 },
  caption: { padding: spacing.xs, paddingTop: 3 * spacing.xxl },
}));
