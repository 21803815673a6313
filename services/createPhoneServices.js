import { fetch as expoFetch } from 'expo/fetch';
import { Platform } from 'react-native';

import { getBillingModule } from '../modules/wary-billing';
import { imageFiles } from './ai-image/imageFiles';
import { photoLibrary } from './ai-image/photoLibrary';
import { SandboxWebView } from './browser/SandboxWebView';
import { appearance } from './device/appearance';
import { appSwitcher } from './device/appSwitcher';
import { biometrics } from './device/biometrics';
import { deviceFacts } from './device/deviceFacts';
import { externalApps } from './device/externalApps';
import { fileSharing } from './device/fileSharing';
import { secureStorage } from './device/secureStorage';
import { systemSettings } from './device/systemSettings';
import { textSharing } from './device/textSharing';
import { createPhoneCodeReader } from './photos/phoneCodeReader';
import { createPlatformDecoder } from './photos/platformDecoder';
import { createAppStoreBilling } from './pro/appStoreBilling';
import { createPlayBilling } from './pro/playBilling';
import { openPhoneConnection } from './store/openPhoneConnection';

function createBilling() {
  const nativeModule = getBillingModule();
  return Platform.OS === 'ios'
    ? createAppStoreBilling(nativeModule)
    : createPlayBilling(nativeModule, externalApps);
}

/** Real services that exist only on iOS and Android. */
export function createPhoneServices() {
  const photoDecoder = createPlatformDecoder();
  return {
    appearance,
    appSwitcher,
    billing: createBilling(),
    biometrics,
    deviceFacts,
    // Unlike a browser's fetch, expo/fetch returns the real 3xx response for `redirect: 'manual'`.
    fetchHop: expoFetch,
    fileSharing,
    imageFiles,
    openConnection: openPhoneConnection,
    PageView: SandboxWebView,
    photoCodeReader: createPhoneCodeReader(photoDecoder),
    photoDecoder,
    photoLibrary,
    secureStorage,
    systemSettings,
    textSharing,
  };
}
