import {
  argbFromHex,
  Hct,
  hexFromArgb,
  SchemeMonochrome,
  SchemeTonalSpot,
} from '@material/material-color-utilities';

/** The `theme` setting is an index into this list, so its order is part of the settings format. */
export const THEMES = [
  { name: 'lagoon', seed: '#00A6B8' },
  { name: 'cobalt', seed: '#2F5FC4' },
  { name: 'violet', seed: '#6B3FC4' },
  { name: 'orchid', seed: '#B23BB0' },
  { name: 'rose', seed: '#C23462' },
  { name: 'ember', seed: '#C24A2E' },
  { name: 'amber', seed: '#B9821F' },
  { name: 'moss', seed: '#7FA72B' },
  { name: 'jade', seed: '#2BA765' },
  { name: 'graphite', seed: '#6E6E6E' },
] as const;

const MATERIAL_ROLES = [
  'primary',
  'onPrimary',
  'primaryContainer',
  'onPrimaryContainer',
  'secondaryContainer',
  'onSecondaryContainer',
  'tertiary',
  'error',
  'onError',
  'errorContainer',
  'onErrorContainer',
  'surface',
  'surfaceContainerLow',
  'surfaceContainer',
  'surfaceContainerHigh',
  'surfaceContainerHighest',
  'onSurface',
  'onSurfaceVariant',
  'outline',
  'outlineVariant',
  'inverseSurface',
  'inverseOnSurface',
  'inversePrimary',
] as const;

/** Pass and caution must read the same in every theme, so they do not derive from the seed. */
const STATUS_COLORS = {
  light: { success: '#17662F', warning: '#7A5300' },
  dark: { success: '#8BD89B', warning: '#F5BD63' },
} as const;

/** Below this HCT chroma a seed is grey, and its hue is only rounding noise. */
const GREY_CHROMA = 5;

type MaterialRole = (typeof MATERIAL_ROLES)[number];
export type ColorRole = MaterialRole | keyof typeof STATUS_COLORS.light;
/** Each value is `#rrggbb`. */
export type Colors = Record<ColorRole, string>;

function createColors(seed: string, isDark: boolean): Colors {
  const source = Hct.fromInt(argbFromHex(seed));
  const Scheme = source.chroma < GREY_CHROMA ? SchemeMonochrome : SchemeTonalSpot;
  const scheme = new Scheme(source, isDark, 0);
  const roles = Object.fromEntries(MATERIAL_ROLES.map((role) => [role, hexFromArgb(scheme[role])]));
  return { ...(roles as Record<MaterialRole, string>), ...STATUS_COLORS[isDark ? 'dark' : 'light'] };
}

const colorsByKey = new Map<string, Colors>();

export function getColors(themeIndex: number, isDark: boolean): Colors {
  const key = `${themeIndex}-${isDark}`;
  const colors = colorsByKey.get(key) ?? createColors(THEMES[themeIndex].seed, isDark);
  colorsByKey.set(key, colors);
  return colors;
}

/** Adds an opacity from 0 to 1 to a `#rrggbb` colour. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${color}${alpha.toString(16).padStart(2, '0')}`;
}
