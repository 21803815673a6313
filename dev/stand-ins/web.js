import { openDatabaseAsync } from 'expo-sqlite';

import { createAiImageStandIns } from './aiImage';
import { installBarcodeDetector } from './barcodeDetector';
import { createBrowserStandIns } from './browser';
import { createClinicalStandIns } from './clinical';

/** Replaces, in a browser, each service of createPhoneServices. */
export function createWebStandIns({ backendUrl }) {
  installBarcodeDetector();
  return {
    openConnection: (fileName) => openDatabaseAsync(fileName),
    systemSettings: {
      openAppSettings: async () => window.alert('On a phone, this opens the system settings.'),
    },
    textSharing: { shareText: async (text) => window.alert(`Share sheet:\n\n${text}`) },
    ...createAiImageStandIns({ backendUrl }),
    ...createBrowserStandIns({ backendUrl }),
    ...createClinicalStandIns({ backendUrl }),
  };
}
