import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import ToastManager, { Toast } from 'toastify-react-native';

import { Layout } from '../constants/Layout';
import { Timing } from '../constants/Timing';
import { useTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';

const HEADER_HEIGHT = 64;

export function showToast(message) {
  Toast.show({ type: 'default', text1: message, visibilityTime: Timing.toastMs, useModal: false });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastMessage({ message }) {
  const { colors } = useTheme();
  return (
    <View role="status" style={[styles.toast, { backgroundColor: colors.text }]}>
      <AppText variant="bodyStrong" style={[styles.text, { color: colors.page }]}>
        {message}
      </AppText>
    </View>
  );
}

const TOAST_RENDERERS = { default: ({ text1 }) => <ToastMessage message={text1} /> };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const manager = (
    <ToastManager config={TOAST_RENDERERS} useModal={false} topOffset={insets.top + HEADER_HEIGHT} />
  );
  if (Platform.OS !== 'ios') return manager;
  // iOS presents modal screens above the root view, which would hide the toast.
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{manager}</FullWindowOverlay>;
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: 24,
    paddingHorizontal: 18,
    paddingVertical: 12,
    borderRadius: Layout.cardRadius,
  },
  text: { textAlign: 'center' },
});
