import { z } from 'zod';

export const certificateSettingsShape = {
  MAX_CERTIFICATE_LOOKUPS: z.coerce.number().int().min(1).max(1024).default(256),
};
