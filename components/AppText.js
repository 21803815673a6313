import { Text } from 'react-native';

import { TextStyles } from '../constants/Fonts';
import { useTheme } from '../contexts/ThemeContext';

/** `variant` is a key of TextStyles. `tone` is 'secondary' or a key of the theme's tones. */
export function AppText({ variant = 'body', tone, style, ...textProps }) {
  const color = useToneColor(tone);
  return <Text style={[TextStyles[variant], { color }, style]} {...textProps} />;
}

export function useToneColor(tone) {
  const { colors } = useTheme();
  if (!tone) return colors.text;
  return tone === 'secondary' ? colors.secondary : colors.tones[tone].text;
}
