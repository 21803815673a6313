import { openDatabaseAsync } from 'expo-sqlite';

import { photoCodeReader } from '../../services/photos/photoCodeReader';
import { createAiImageStandIns } from './aiImage';
import { installBarcodeDetector } from './barcodeDetector';
import { createBrowserStandIns } from './browser';
import { createClinicalStandIns } from './clinical';

/** Exposes the connection as `waryDatabase`, so that the console, a test or a benchmark can edit the store. */
async function openInspectableConnection(fileName) {
  globalThis.waryDatabase = await openDatabaseAsync(fileName);
  return globalThis.waryDatabase;
}

/** Replaces, in a browser, each service of createPhoneServices. */
export function createWebStandIns({ backendUrl }) {
  installBarcodeDetector();
  return {
    appearance: { setTheme() {} },
    openConnection: openInspectableConnection,
    photoCodeReader,
    systemSettings: {
      openAppSettings: async () => window.alert('On a phone, this opens the system settings.'),
    },
    textSharing: { shareText: async (text) => window.alert(`Share sheet:\n\n${text}`) },
    ...createAiImageStandIns({ backendUrl }),
    ...createBrowserStandIns({ backendUrl }),
    ...createClinicalStandIns({ backendUrl }),
  };
}
