import { useTranslation } from 'react-i18next';

import type { UserSummary } from '../../api/generated';
import { useBadges } from '../../hooks/queries/rankings';
import { useMapNavigation } from '../../hooks/useMapNavigation';
import { showToast } from '../../stores/toasts';
import { createThemedStyles } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const HEIGHT = 30;

type Props = { user: UserSummary };

/** The count on the corner of a profile photo. It opens the user's areas on the map. */
export function OwnedAreasButton({ user }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { showMap } = useMapNavigation();
  const count = useBadges(user.id).data?.ownedAreaCount;

  function showOwnedAreas() {
    if (count === 0) {
      showToast({ kind: 'info', message: t('areas.noOwnedAreas') });
    } else {
      showMap({ type: 'areas', ownerId: user.id });
    }
  }

  if (count === undefined) {
    return null;
  }
  return (
    <Touchable
      label={t('areas.ownedCount', { count })}
      hitSlop={(sizes.touchTarget - HEIGHT) / 2}
      onPress={showOwnedAreas}
      style={styles.button}
    >
      <Icon name="flag" size={12} tone="textInverse" />
      <AppText
        variant="smallBold"
        tone="textInverse"
        maxFontSizeMultiplier={1.3}
      >
        {count}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    height: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
}));
