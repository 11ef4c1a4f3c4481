import { getColors, THEMES, type ColorRole } from '../color-schemes';

const SURFACES: ColorRole[] = [
  'surface',
  'surfaceContainerLow',
  'surfaceContainer',
  'surfaceContainerHigh',
  'surfaceContainerHighest',
];
const TEXT_ON_SURFACES: ColorRole[] = [
  'onSurface',
  'onSurfaceVariant',
  'primary',
  'tertiary',
  'error',
  'success',
  'warning',
];

const TEXT_PAIRS: [ColorRole, ColorRole][] = [
  ...SURFACES.flatMap((surface) => TEXT_ON_SURFACES.map((text): [ColorRole, ColorRole] => [text, surface])),
  ['onPrimary', 'primary'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['onSecondaryContainer', 'secondaryContainer'],
  ['onError', 'error'],
  ['onErrorContainer', 'errorContainer'],
  ['inverseOnSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

/** WCAG 2.2's relative luminance. */
function computeLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first: string, second: string): number {
  const luminances = [computeLuminance(first), computeLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SCHEMES = THEMES.flatMap(({ name }, themeIndex) =>
  [false, true].map((isDark) => ({ name, themeIndex, isDark })),
);

it.each(SCHEMES)('keeps text at 4.5:1 in $name, dark: $isDark', ({ themeIndex, isDark }) => {
  const colors = getColors(themeIndex, isDark);
  expect(
    TEXT_PAIRS.filter(([text, background]) => computeContrast(colors[text], colors[background]) < 4.5),
  ).toEqual([]);
});

it('has twenty schemes with distinct accents', () => {
  expect(new Set(SCHEMES.map(({ themeIndex, isDark }) => getColors(themeIndex, isDark).primary)).size).toBe(
    20,
  );
});
