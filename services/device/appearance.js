import { Appearance } from 'react-native';

export const appearance = {
  /** Applies 'system', 'light' or 'dark' to the keyboard, the share sheet and other system views. */
  setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
