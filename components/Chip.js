import { StyleSheet, View } from 'react-native';

import { Layout } from '../constants/Layout';
import { useTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function Chip({ label, icon, tone, style }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: tone ? colors.tones[tone].tint : colors.field }, style]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <AppText variant="hintStrong" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: Layout.pillRadius,
  },
  label: { flexShrink: 1 },
});
