import { API_URL } from './config/environment';
import { createPhoneServices } from './services/createPhoneServices';
import { createPortableServices } from './services/createPortableServices';
import { start } from './start';

start({ ...createPortableServices(API_URL), ...createPhoneServices() });
