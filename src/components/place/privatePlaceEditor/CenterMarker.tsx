import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Category } from '../../../api/generated';
import { fixedColors, radii, spacing } from '../../../styles/tokens';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { MARKER_SIZE, MarkerFrame } from '../../map/MarkerFrame';
import { getFilledCategoryIcon } from '../categories';

const TARGET_SIZE = 40;

type Props = { category: Category; hasHint: boolean };

/** Covers a map, and marks its center. */
export function CenterMarker({ category, hasHint }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.overlay}>
      <View style={styles.target}>
        <View style={styles.dot} />
      </View>
      <View style={styles.marker}>
        <MarkerFrame badgeIcon="lock-closed">
          <View style={styles.picture}>
            <Icon
              name={getFilledCategoryIcon(category)}
              size={24}
              color={fixedColors.white}
            />
          </View>
        </MarkerFrame>
      </View>
      {hasHint && (
        <View style={styles.hint}>
          <Icon name="move" size={16} color={fixedColors.white} />
          <AppText
            variant="smallBold"
            color={fixedColors.white}
            maxFontSizeMultiplier={1.3}
          >
            {t('privatePlace.dragHint')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  target: {
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: fixedColors.position,
    backgroundColor: fixedColors.positionHalo,
  },
  dot: {
    width: 12,
    height: 12,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: fixedColors.white,
    backgroundColor: fixedColors.ink,
  },
  marker: {
    position: 'absolute',
    top: '50%',
    marginTop: -MARKER_SIZE.height - spacing.sm,
  },
  picture: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: fixedColors.position,
  },
  hint: {
    position: 'absolute',
    top: '50%',
    marginTop: TARGET_SIZE / 2 + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radii.full,
    backgroundColor: fixedColors.ink,
  },
});
