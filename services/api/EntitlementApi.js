import { PLAN_IDS } from '@wary/core/subscription';
import { z } from 'zod';

import { requestJson } from './requestJson';

const TIMEOUT_MS = 10_000;

export const entitlementSchema = z
  .object({
    isPro: z.boolean(),
    plan: z.enum(PLAN_IDS).nullable(),
    expiresAt: z.iso.datetime({ offset: true }).nullable(),
    inTrial: z.boolean(),
    willRenew: z.boolean().default(false),
    verifiedAt: z.iso.datetime({ offset: true }).optional(),
  })
  .refine(({ isPro, plan, expiresAt }) => !isPro || (plan && expiresAt), 'isPro requires plan and expiresAt');

export function createEntitlementApi(apiUrl) {
  return {
    /** Resolves to the Entitlement. A rejection means "unknown", never "not Pro". */
    verifyReceipt: ({ platform, receipt }) =>
      requestJson(`${apiUrl}/v1/entitlement`, {
        body: { platform, receipt },
        schema: entitlementSchema,
        timeoutMs: TIMEOUT_MS,
      }),
  };
}
