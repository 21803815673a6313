import { StyleSheet } from 'react-native';

import { Layout } from '../constants/Layout';
import { useTheme } from '../contexts/ThemeContext';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, isFilled = false, ...touchableProps }) {
  const { colors } = useTheme();
  const filledStyle = [styles.filled, { backgroundColor: colors.tones.neutral.tint }];
  return (
    <Touchable aria-label={label} style={[styles.button, isFilled && filledStyle]} {...touchableProps}>
      <Icon name={icon} size={isFilled ? 22 : 24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  filled: { minWidth: 48, minHeight: 48, borderRadius: Layout.controlRadius },
});
