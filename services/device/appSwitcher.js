import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

export const appSwitcher = Platform.select({
  ios: {
    hidePreview: () => ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
    showPreview: () => ScreenCapture.disableAppSwitcherProtectionAsync(),
  },
  android: {
    hidePreview: () => ScreenCapture.preventScreenCaptureAsync(),
    showPreview: () => ScreenCapture.allowScreenCaptureAsync(),
  },
});
