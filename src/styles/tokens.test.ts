import { darkColors, lightColors } from './tokens';

const MIN_CHANNEL_DIFFERENCE = 8;

/** `hexColor` is `#RRGGBB` or `#RRGGBBAA`. */
function parseChannels(hexColor: string): number[] {
  return hexColor.match(/\w\w/g)!.map(pair => parseInt(pair, 16));
}

/** The smallest change of a color channel when `fill` is drawn over `background`. */
function getChannelDifference(fill: string, background: string): number {
  const channels = parseChannels(fill);
  const opacity = (channels[3] ?? 255) / 255;
  return Math.min(
    ...parseChannels(background).map(
      (value, index) => Math.abs(channels[index]! - value) * opacity,
    ),
  );
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('in the %s scheme', (_scheme, colors) => {
  test.each(['surface', 'floating'] as const)(
    'buttonFill is distinguishable from %s',
    background => {
      expect(
        getChannelDifference(colors.buttonFill, colors[background]),
      ).toBeGreaterThanOrEqual(MIN_CHANNEL_DIFFERENCE);
    },
  );
});
