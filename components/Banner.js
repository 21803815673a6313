import { StyleSheet, View } from 'react-native';

import { Layout } from '../constants/Layout';
import { useTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function Banner({ tone = 'neutral', icon = 'information-circle', title, message, children }) {
  const { colors } = useTheme();
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors.tones[tone].tint }]}>
      <Icon name={icon} size={20} tone={tone} />
      <View style={styles.texts}>
        {title && (
          <AppText variant="bodyStrong" tone={tone}>
            {title}
          </AppText>
        )}
        {message && <AppText variant="hint">{message}</AppText>}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: 10, padding: 12, borderRadius: Layout.controlRadius },
  texts: { flex: 1, gap: 2, justifyContent: 'center' },
});
