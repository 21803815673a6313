import { Platform } from 'react-native';

import { getBillingModule } from '../../modules/wary-billing';
import { externalApps } from '../device/externalApps';
import { createAppStoreBilling } from './appStoreBilling';
import { createPlayBilling } from './playBilling';

export function createProPhoneServices() {
  const nativeModule = getBillingModule();
  const isIos = Platform.OS === 'ios';
  return {
    billing: isIos ? createAppStoreBilling(nativeModule) : createPlayBilling(nativeModule, externalApps),
  };
}
