import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';

/** A horizontal bar, filled to `fraction` (0 to 1). */
export function FractionBar({ fraction, tone, ...viewProps }) {
  const { colors } = useTheme();
  const backgroundColor = colors.tones[tone].fill;
  return (
    <View style={styles.bar} {...viewProps}>
      <View style={[StyleSheet.absoluteFill, styles.track, { backgroundColor }]} />
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: 4, overflow: 'hidden' },
  track: { opacity: 0.2 },
});
