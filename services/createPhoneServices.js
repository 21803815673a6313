import { createAiImagePhoneServices } from './ai-image/phoneServices';
import { createBrowserPhoneServices } from './browser/phoneServices';
import { createClinicalPhoneServices } from './clinical/phoneServices';
import { systemSettings } from './device/systemSettings';
import { textSharing } from './device/textSharing';
import { createFoodPhoneServices } from './food/phoneServices';
import { createProPhoneServices } from './pro/phoneServices';
import { openPhoneConnection } from './store/openPhoneConnection';

/** Real services that exist only on iOS and Android. */
export function createPhoneServices() {
  return {
    openConnection: openPhoneConnection,
    systemSettings,
    textSharing,
    ...createAiImagePhoneServices(),
    ...createBrowserPhoneServices(),
    ...createClinicalPhoneServices(),
    ...createFoodPhoneServices(),
    ...createProPhoneServices(),
  };
}
