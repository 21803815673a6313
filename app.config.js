const { version } = require('./package.json');

const APPLICATION_ID = 'app.wary.scanner';
const ICON_BACKGROUND = '#15171A';

const cameraPermission = 'Wary uses the camera to read QR codes and barcodes. No picture is kept.';
const photosPermission = 'Wary reads your photos on this phone to find images that were likely made by AI.';
const faceIDPermission = 'Wary uses Face ID to unlock clinical mode.';

module.exports = {
  name: 'Wary',
  slug: 'wary',
  scheme: 'wary',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // The safe browser fetches an http page after https has failed and the user has agreed.
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: true } },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: ICON_BACKGROUND },
    // Declared by the template or by libraries, for features that Wary does not call.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 160, backgroundColor: ICON_BACKGROUND },
    ],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    [
      'expo-media-library',
      {
        photosPermission,
        savePhotosPermission: false,
        granularPermissions: ['photo'],
        preventAutomaticLimitedAccessAlert: true,
      },
    ],
    ['expo-local-authentication', { faceIDPermission }],
    ['expo-secure-store', { faceIDPermission, configureAndroidBackup: false }],
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    './plugins/withAndroidBackupExclusion',
    './plugins/withAndroidMetricsOptOut',
  ],
};
