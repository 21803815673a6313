import AsyncStorage from '@react-native-async-storage/async-storage';

import { createCertApi } from './api/CertApi';
import { createEntitlementApi } from './api/EntitlementApi';
import { createProductApi } from './api/ProductApi';
import { appLifecycle } from './device/appLifecycle';
import { clipboard } from './device/clipboard';
import { clock } from './device/clock';
import { crypto } from './device/crypto';
import { externalApps } from './device/externalApps';
import { haptics } from './device/haptics';
import { monotonicClock } from './device/monotonicClock';
import { network } from './device/network';
import { photoPicker } from './photos/photoPicker';

/** Real services whose libraries also load in a browser. */
export function createPortableServices(apiUrl) {
  return {
    appLifecycle,
    certApi: createCertApi(apiUrl),
    clipboard,
    clock,
    crypto,
    entitlementApi: createEntitlementApi(apiUrl),
    externalApps,
    haptics,
    keyValueStorage: AsyncStorage,
    monotonicClock,
    network,
    photoPicker,
    productApi: createProductApi(apiUrl),
  };
}
