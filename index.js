import { registerRootComponent } from 'expo';

import { getApiUrl } from './config/environment';
import MissingServerScreen from './screens/MissingServerScreen';
import { createPhoneServices } from './services/createPhoneServices';
import { createPortableServices } from './services/createPortableServices';
import { start } from './start';

const apiUrl = getApiUrl();

if (apiUrl) start({ ...createPortableServices(apiUrl), ...createPhoneServices() });
else registerRootComponent(MissingServerScreen);
