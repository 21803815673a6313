import { ActivityIndicator, StyleSheet } from 'react-native';

import { Layout } from '../constants/Layout';
import { useTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `variant` is 'primary', 'secondary', 'destructive' or 'plain'. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  disabled,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { backgroundColor, color } = {
    primary: { backgroundColor: colors.accentButton, color: colors.onButton },
    secondary: { backgroundColor: colors.tones.neutral.tint, color: colors.text },
    destructive: { backgroundColor: colors.destructiveButton, color: colors.onButton },
    plain: { backgroundColor: 'transparent', color: colors.tones.accent.text },
  }[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, { backgroundColor }, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={color} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
      <AppText variant="heading" maxFontSizeMultiplier={1.6} style={[styles.label, { color }]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 8,
    paddingVertical: 10,
    borderRadius: Layout.controlRadius,
  },
  label: { flexShrink: 1, fontSize: 16, textAlign: 'center' },
});
