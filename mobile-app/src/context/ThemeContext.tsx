import { type PropsWithChildren, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { type Colors, type ColorScheme, colorsByScheme } from '../theme';
import { createRequiredContext } from './createRequiredContext';
import { useSettings } from './SettingsContext';

interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');

export { useTheme };

export function ThemeProvider({ children }: PropsWithChildren) {
  const { appearance } = useSettings().settings;
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = useMemo<Theme>(() => ({ scheme, colors: colorsByScheme[scheme] }), [scheme]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
