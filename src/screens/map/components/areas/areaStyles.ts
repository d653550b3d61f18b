import { applyOpacity, type Theme } from '../../../../styles/theme';
import { fixedColors, userTints } from '../../../../styles/tokens';

const TRANSPARENT = applyOpacity(fixedColors.white, 0);

export function getAreaTint(color: string): string {
  return userTints[color] ?? color;
}

/** An emphasized region is the viewer's, or that of the one owner who is shown. */
export function getRegionStyle(
  { isDark }: Theme,
  color: string,
  isEmphasized: boolean,
) {
  const tint = getAreaTint(color);
  if (isEmphasized) {
    return {
      fillColor: applyOpacity(tint, 0.46),
      strokeColor: isDark ? tint : color,
      strokeWidth: 3,
    };
  }
  return {
    fillColor: applyOpacity(tint, isDark ? 0.2 : 0.24),
    strokeColor: isDark ? applyOpacity(tint, 0.7) : fixedColors.white,
    strokeWidth: isDark ? 1.5 : 2,
  };
}

/** The polygons that highlight the current area, in ascending z-order. */
export function listCurrentAreaStyles({ isDark }: Theme, color?: string) {
  const { white, neutralArea } = fixedColors;
  const tint = color ? getAreaTint(color) : white;
  const buildStroke = (strokeColor: string, strokeWidth: number) => ({
    fillColor: TRANSPARENT,
    strokeColor,
    strokeWidth,
  });
  const glow = {
    ...buildStroke(applyOpacity(white, isDark ? 0.16 : 0.4), 14),
    // White at the opacity of a tint would hide the streets of a dark map.
    fillColor: applyOpacity(tint, isDark ? (color ? 0.56 : 0.14) : 0.34),
  };
  return isDark
    ? [glow, buildStroke(white, 3)]
    : [glow, buildStroke(white, 7), buildStroke(color ?? neutralArea, 3)];
}
