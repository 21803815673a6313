import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { useTheme } from '../../contexts/ThemeContext';
import { Icon } from '../Icon';

/** Hides the screen from the app switcher, and on resume until the lock has been decided. */
export function PrivacyCover() {
  const { colors } = useTheme();
  const cover = (
    <View
      testID="privacy-cover"
      style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: colors.page }]}
    >
      <Icon name="lock-closed" size={34} tone="secondary" />
    </View>
  );
  // iOS presents modal screens above the root view, and above the blur of expo-screen-capture.
  return Platform.OS === 'ios' ? <FullWindowOverlay>{cover}</FullWindowOverlay> : cover;
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center' },
});
