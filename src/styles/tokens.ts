export const lightColors = {
  text: '#1B1712',
  textSecondary: '#62574A',
  textTertiary: '#776C5F',
  /** Text on a `text`-colored fill: primary buttons and selected chips. */
  textInverse: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceSecondary: '#F7F4EF',
  /** A secondary button, on `surface` or on `floating`. */
  buttonFill: '#F7F4EF',
  floating: '#FFFFFF',
  floatingBorder: '#FFFFFF',
  border: '#E6DBCF',
  skeleton: '#F0EAE1',
  brand: '#FF7F50',
  accent: '#C23F16',
  accentTint: '#FFF0E8',
  accentInverse: '#FF8B5E',
  love: '#C43A59',
  loveTint: '#FFF1F4',
  own: '#2563EB',
  ownTint: '#F0F4FF',
  first: '#8F6A08',
  firstTint: '#FFF6DD',
  violet: '#6A48EE',
  violetTint: '#F0ECFF',
  success: '#1E7A4C',
  danger: '#B00020',
  areaOverlay: 'rgba(90, 120, 210, 0.36)',
  mapLand: '#F0EBE2',
  mapRoad: '#FFFFFF',
  mapWater: '#B5D6EE',
  mapPark: '#D3E6C4',
};

export type ColorName = keyof typeof lightColors;

export const darkColors: Record<ColorName, string> = {
  text: '#F4F5F7',
  textSecondary: '#B3B9C4',
  textTertiary: '#939AA7',
  textInverse: '#16181C',
  surface: '#16181C',
  surfaceSecondary: '#23262C',
  buttonFill: '#FFFFFF12',
  floating: '#262A31',
  floatingBorder: '#3A3F47',
  border: '#2F333B',
  skeleton: '#2A2E35',
  brand: '#FF8B5E',
  accent: '#FF8B5E',
  accentTint: '#33231C',
  accentInverse: '#B53A13',
  love: '#FF8FA6',
  loveTint: '#38222A',
  own: '#8AB0FF',
  ownTint: '#1B2740',
  first: '#F2C75C',
  firstTint: '#332B14',
  violet: '#B3A1FF',
  violetTint: '#272242',
  success: '#5FD39A',
  danger: '#FF8A80',
  areaOverlay: 'rgba(84, 104, 176, 0.2)',
  mapLand: '#15171B',
  mapRoad: '#2B2F36',
  mapWater: '#14283C',
  mapPark: '#17251C',
};

/** The same in both schemes: these sit on photos, the map or the camera. */
export const fixedColors = {
  white: '#FFFFFF',
  ink: '#1B1712',
  black: '#0E0F11',
  /** Behind white text on a photo. */
  scrim: 'rgba(14, 15, 17, 0.68)',
  backdrop: 'rgba(14, 15, 17, 0.45)',
  cameraControl: '#2A2C31',
  cameraHint: '#B3B9C4',
  newBadge: '#C23F16',
  ready: '#5FD39A',
  pending: '#F2C75C',
  position: '#2563EB',
  positionHalo: 'rgba(37, 99, 235, 0.18)',
  meetup: '#6A48EE',
  meetupHalo: 'rgba(122, 90, 248, 0.2)',
  visitedBadge: '#1E7A4C',
  /** An area whose owner is absent or anonymous. */
  neutralArea: '#776C5F',
};

export const userColors = [
  '#C2418A',
  '#0B7A7C',
  '#6A48EE',
  '#BF4F10',
  '#3B7D2B',
  '#8F6A08',
  '#1F6FB5',
  '#B3261E',
] as const;

/** The brighter shade of each user color, for fills in Area mode. */
export const userTints: Record<string, string | undefined> = {
  '#C2418A': '#FF6FB7',
  '#0B7A7C': '#1FD1CC',
  '#6A48EE': '#9D84FF',
  '#BF4F10': '#FF8A3D',
  '#3B7D2B': '#6BD651',
  '#8F6A08': '#FFCB2E',
  '#1F6FB5': '#4DAEFF',
  '#B3261E': '#FF6659',
} satisfies Record<(typeof userColors)[number], string>;

const fonts = {
  medium: 'PlusJakartaSans-Medium',
  bold: 'PlusJakartaSans-Bold',
  extraBold: 'PlusJakartaSans-ExtraBold',
};

export const typography = {
  display: {
    fontFamily: fonts.extraBold,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.8,
  },
  title: {
    fontFamily: fonts.extraBold,
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.5,
  },
  heading: {
    fontFamily: fonts.extraBold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.3,
  },
  subhead: {
    fontFamily: fonts.extraBold,
    fontSize: 17,
    lineHeight: 23,
    letterSpacing: -0.2,
  },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  bodyBold: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  small: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  smallBold: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  captionBold: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = {
  thumbnail: 12,
  control: 16,
  card: 20,
  sheet: 28,
  full: 999,
};

export const sizes = {
  control: 52,
  chip: 38,
  touchTarget: 44,
  thumbnail: 56,
  marker: 54,
  markerRing: 3,
  markerBadge: 22,
  markerLabelWidth: 120,
  meetupMarker: 32,
  header: 56,
};

/** Controls over the map do not scroll, so their text grows only this far. */
export const MAX_MAP_FONT_SCALE = 1.4;

export const MOTION_DURATION_MS = 240;
