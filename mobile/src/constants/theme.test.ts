import { COLORS, TINTS, TONES, TYPOGRAPHY } from './theme';

const TEXT_COLORS = ['text', 'textSecondary', 'accentText', 'success', 'warning', 'error'];
const TEXT_COLORS_BY_BACKGROUND = {
  background: TEXT_COLORS,
  surface: TEXT_COLORS,
  sheet: TEXT_COLORS,
  accentContainer: TEXT_COLORS,
  warningContainer: ['text', 'textSecondary'],
  text: ['background'],
  accent: ['onAccent'],
  ownMessage: ['onOwnMessage'],
  totalsCard: ['onDark', 'onDarkSecondary', 'accent'],
  darkBackground: ['onDark', 'onDarkSecondary'],
  darkControl: ['onDark'],
  promptPay: ['onDark'],
};

const COLOR_PAIRS = [
  ...Object.values(TONES),
  ...Object.entries(TEXT_COLORS_BY_BACKGROUND).flatMap(([background, foregrounds]) =>
    foregrounds.map((foreground) => ({ foreground, background })),
  ),
];

/** The formula and its constants are those of WCAG 2.2. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = Number.parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(['light', 'dark'])('gives all text a contrast of 4.5:1 in the %s scheme', (scheme) => {
  const colors = COLORS[scheme];

  const failingPairs = COLOR_PAIRS.filter(
    ({ foreground, background }) => calculateContrast(colors[foreground], colors[background]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});

it.each(Object.keys(TINTS))("gives an avatar's initial a contrast of 4.5:1 on %s", (tint) => {
  expect(calculateContrast(COLORS.light.onAccent, TINTS[tint])).toBeGreaterThanOrEqual(4.5);
});

it('leaves room for stacked Thai marks in every variant but the one for amounts', () => {
  const variantsBelowMinimum = Object.keys(TYPOGRAPHY).filter(
    (variant) => TYPOGRAPHY[variant].lineHeight < 1.5 * TYPOGRAPHY[variant].fontSize,
  );

  expect(variantsBelowMinimum).toEqual(['display']);
});
