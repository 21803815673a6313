import { z } from 'zod';

import { entitlementSettingsShape } from './entitlements/settings.js';
import { productSettingsShape } from './products/settings.js';

const settingsSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  DATABASE_URL: z.string(),
  ...entitlementSettingsShape,
  ...productSettingsShape,
});

export function parseSettings(environment) {
  return settingsSchema.parse(environment);
}
