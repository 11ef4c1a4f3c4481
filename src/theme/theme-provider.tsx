import { createContext, use, type ReactElement, type ReactNode } from 'react';

import { getColors, type Colors } from './color-schemes';

export interface Theme {
  themeIndex: number;
  isDark: boolean;
  colors: Colors;
  /** A `boxShadow` for floating surfaces. Dark schemes show depth by tone alone. */
  shadow: string | undefined;
}

function createTheme(themeIndex: number, isDark: boolean): Theme {
  return {
    themeIndex,
    isDark,
    colors: getColors(themeIndex, isDark),
    shadow: isDark ? undefined : '0 2px 12px rgba(0, 0, 0, 0.12)',
  };
}

const ThemeContext = createContext<Theme | null>(null);

interface ThemeProviderProps {
  themeIndex: number;
  isDark: boolean;
  children: ReactNode;
}

export function ThemeProvider({ themeIndex, isDark, children }: ThemeProviderProps): ReactElement {
  return <ThemeContext value={createTheme(themeIndex, isDark)}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme was called outside ThemeProvider');
  return theme;
}

/** Applies the current theme's dark scheme, for controls over the room, artwork or video. */
export function DarkScheme({ children }: { children: ReactNode }): ReactElement {
  return (
    <ThemeProvider themeIndex={useTheme().themeIndex} isDark>
      {children}
    </ThemeProvider>
  );
}
