import { statSync } from 'node:fs';
import { z } from 'zod';

export const productSettingsShape = {
  PRODUCT_IMAGE_DIRECTORY: z
    .string()
    .refine((path) => statSync(path, { throwIfNoEntry: false })?.isDirectory(), 'must be a directory')
    .optional(),
};
