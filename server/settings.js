import { z } from 'zod';

import { certificateSettingsShape } from './certificates/settings.js';
import { entitlementSettingsShape } from './entitlements/settings.js';
import { productSettingsShape } from './products/settings.js';

const settingsSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'Expected a URL such as postgres://user:password@host:5432/database',
  }),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  LISTEN_ADDRESS: z.union([z.ipv4(), z.ipv6()], { error: 'Expected an IP address' }).optional(),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).max(5).default(0),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(300),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
  ...certificateSettingsShape,
  ...entitlementSettingsShape,
  ...productSettingsShape,
});

/** Throws an error that names each invalid variable of `environment`. An empty variable counts as unset. */
export function parseSettings(environment) {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const { data: settings, error } = settingsSchema.safeParse(variables);
  if (error) throw new Error(`Invalid settings:\n${z.prettifyError(error)}`);
  return settings;
}
