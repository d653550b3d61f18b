import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AreaContest, AreaSummary } from '../../../../api/generated';
import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { useNative } from '../../../../native/NativeCapabilities';
import { createThemedStyles, useTheme } from '../../../../styles/theme';
import { fixedColors, radii, spacing } from '../../../../styles/tokens';
import { getCenter, getCorners } from '../../../../utils/areaGeometry';
import { roundRing } from '../../../../utils/areaRegions';
import { getAreaTint } from './areaStyles';

const OUTLINE_INSET = 0.09;
const LAYOUTS = {
  // Below the center, which leaves the top of the cell to the region's label.
  labeled: { size: { width: 76, height: 56 }, anchor: { x: 0.5, y: 0.3 } },
  icon: { size: { width: 28, height: 28 }, anchor: { x: 0.5, y: 0.5 } },
};

type Props = {
  area: AreaSummary;
  contest: AreaContest;
  variant: keyof typeof LAYOUTS;
};

/** Marks an area whose owner one more place would change. */
export const ContestedArea = memo(function ContestedAreaView({
  area,
  contest,
  variant,
}: Props) {
  const { t } = useTranslation();
  const { map } = useNative();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const layout = LAYOUTS[variant];
  const isAtRisk = contest === 'at_risk';
  const ownerColor = area.owner?.color ?? fixedColors.neutralArea;
  const reachColor = isDark ? getAreaTint(ownerColor) : ownerColor;
  const outline = roundRing(getCorners(area.bounds), area.bounds, {
    inset: OUTLINE_INSET,
  });

  return (
    <>
      <map.Route
        positions={[...outline, outline[0]!]}
        color={isAtRisk ? colors.danger : reachColor}
        strokeWidth={2}
      />
      <map.Marker
        {...layout}
        position={getCenter(area.bounds)}
        label={t(`areas.contest.${contest}.description`)}
        contentKey={[contest, variant, isDark].join()}
        zIndex={0}
        onPress={() => navigation.navigate('Area', { areaId: area.id })}
      >
        <View style={[styles.marker, layout.size]}>
          <View style={[styles.disc, isAtRisk && styles.riskDisc]}>
            {isAtRisk ? (
              <Icon name="alert" size={15} tone="textInverse" />
            ) : (
              <Icon name="camera" size={13} color={fixedColors.ink} />
            )}
          </View>
          {variant === 'labeled' && (
            <View style={styles.pill}>
              <AppText
                variant="captionBold"
                tone={isAtRisk ? 'danger' : 'text'}
                allowFontScaling={false}
              >
                {t(`areas.contest.${contest}.label`)}
              </AppText>
            </View>
          )}
        </View>
      </map.Marker>
    </>
  );
});

const useStyles = createThemedStyles(({ colors, markerSurface }) => ({
  marker: { alignItems: 'center', gap: 2 },
  disc: {
    width: 27,
    height: 27,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: fixedColors.white,
    borderRadius: radii.full,
    backgroundColor: colors.brand,
  },
  riskDisc: { backgroundColor: colors.danger },
  pill: {
    ...markerSurface,
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radii.full,
  },
}));
