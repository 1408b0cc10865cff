import { darkTheme, lightTheme } from './theme';

const MIN_CONTRAST = 4.5;

function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((channelHex) => {
    const channel = parseInt(channelHex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(colorPair) {
  const luminances = colorPair.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])(
  'every text colour of the %s theme meets WCAG AA on its backgrounds',
  (_name, { colors, tones }) => {
    const { onGradient, ...surfaceTones } = tones;
    const colorPairs = [
      ...Object.values(surfaceTones).flatMap(({ color, tint }) =>
        [tint, colors.page, colors.card, colors.input].map((background) => [color, background]),
      ),
      ...colors.gradient.map((background) => [colors.onGradientMuted, background]),
      [colors.onPrimary, colors.primary],
      [colors.onPrimary, colors.expense],
    ];
    expect(colorPairs.filter((colorPair) => computeContrast(colorPair) < MIN_CONTRAST)).toEqual([]);
  },
);
