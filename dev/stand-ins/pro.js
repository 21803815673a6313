import { externalApps } from '../../services/device/externalApps';
import { createAppStoreBilling } from '../../services/pro/appStoreBilling';
import { createStoreKitStandIn } from './storeKit';

/** The real App Store Billing over a stand-in for the native module, on every platform. */
export function createProStandIns({ backendUrl }) {
  const storeUrl = `${backendUrl}/dev/store`;
  return {
    billing: createAppStoreBilling(createStoreKitStandIn({ storeUrl, openUrl: externalApps.openUrl })),
  };
}
