import { CATEGORY_PALETTE, darkColors, lightColors, toTint } from './colors';

const TEXT_COLOR_PAIRS = [
  ...['background', 'surface', 'surfaceVariant'].flatMap(fill =>
    ['text', 'textSecondary', 'accentText', 'danger'].map(content => [content, fill]),
  ),
  ['onAccent', 'accent'],
  ['onDangerFill', 'dangerFill'],
  ['onGradient', 'gradientStart'],
  ['onGradient', 'gradientEnd'],
  ['onAddButton', 'addButtonEnd'],
  ['inverseText', 'inverseSurface'],
  ['inverseAccent', 'inverseSurface'],
  ['inverseDanger', 'inverseSurface'],
];

function parseChannels(hexColor) {
  return hexColor.match(/\w\w/g).map(byte => parseInt(byte, 16) / 255);
}

function compositeChannels([red, green, blue, alpha], backgroundChannels) {
  return [red, green, blue].map(
    (channel, index) => channel * alpha + backgroundChannels[index] * (1 - alpha),
  );
}

// Relative luminance and contrast ratio as WCAG 2 defines them.
function calculateLuminance(channels) {
  const [red, green, blue] = channels.map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstChannels, secondChannels) {
  const luminances = [calculateLuminance(firstChannels), calculateLuminance(secondChannels)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['dark', darkColors],
  ['light', lightColors],
])('the %s theme', (_themeName, colors) => {
  const getChannels = colorName => parseChannels(colors[colorName]);

  test.each(TEXT_COLOR_PAIRS)('%s on %s has a contrast of at least 4.5', (content, fill) => {
    expect(calculateContrast(getChannels(content), getChannels(fill))).toBeGreaterThanOrEqual(4.5);
  });

  test.each([...CATEGORY_PALETTE, 'textSecondary', 'accentText'])(
    '%s on its own tint has a contrast of at least 4.5',
    colorName => {
      const tint = compositeChannels(
        parseChannels(toTint(colors[colorName])),
        getChannels('surface'),
      );

      expect(calculateContrast(getChannels(colorName), tint)).toBeGreaterThanOrEqual(4.5);
    },
  );

  test('an input border has a contrast of at least 3', () => {
    const contrast = calculateContrast(getChannels('inputBorder'), getChannels('surface'));

    expect(contrast).toBeGreaterThanOrEqual(3);
  });
});
