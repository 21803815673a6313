import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { Colors } from '../constants/Colors';

const THEMES = {
  light: { isDark: false, colors: Colors.light },
  dark: { isDark: true, colors: Colors.dark },
};

const ThemeContext = createContext(THEMES.light);

/** `mode` is 'system', 'light' or 'dark'. Nest a provider to give one screen a fixed theme. */
export function ThemeProvider({ mode, children }) {
  const systemScheme = useColorScheme();
  const scheme = mode === 'system' ? systemScheme : mode;
  return <ThemeContext value={THEMES[scheme] ?? THEMES.light}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}
