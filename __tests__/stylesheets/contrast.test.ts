import {darkTheme, lightTheme} from '../../stylesheets';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(pair => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, {colors, tints}) => {
  const tones = Object.keys(tints);

  test.each([
    ...['text', ...tones].flatMap(token => [
      [token, 'background'],
      [token, 'surface'],
    ]),
    ['onAccent', 'accent'],
    ['onPrimary', 'primary'],
    ['onNavigation', 'navigationBackground'],
    ['onNavigation', 'primaryDark'],
  ])('has AA contrast for %s on %s', (foreground, background) => {
    expect(
      getContrast(colors[foreground], colors[background]),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(tones)('has AA contrast for %s on its tint', tone => {
    expect(getContrast(colors[tone], tints[tone])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test('has AA contrast for input borders', () => {
    expect(
      getContrast(colors.outline, colors.background),
    ).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });
});
