import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { getText } from '../locales';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** An empty or error state. `children` are the buttons that say what to do next. */
export function StateMessage({ icon, tone = 'neutral', title, message, children }) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: colors.tones[tone].tint }]}>
        <Icon name={icon} size={34} tone={tone} />
      </View>
      <AppText variant="title" role="heading" aria-level={2} style={styles.text}>
        {title}
      </AppText>
      {message && (
        <AppText tone="secondary" style={styles.text}>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function LoadingState({ message }) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        size="large"
        color={colors.secondary}
        accessible
        accessibilityLabel={message ?? getText('common.loading')}
      />
      {message && (
        <AppText tone="secondary" style={styles.text}>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 20 },
  iconCircle: {
    width: 72,
    height: 72,
    borderRadius: 36,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 8,
  },
  text: { maxWidth: '100%', textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: 8, marginTop: 12 },
});
