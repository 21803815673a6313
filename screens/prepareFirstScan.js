import { judge } from '@wary/core/verdict';

// Between them, these reach the link model and every index that is built on first use.
const WARM_UP_PAYLOADS = ['https://www.warm-up-bistro.com/menu?table=1', 'Sign in at paypa1-warm-up.top'];

/** Moves the one-time costs of the first verdict to launch, while the camera is still starting. */
export function prepareFirstScan() {
  // expo-router loads the module of a route at its first visit.
  require('./VerdictScreen');
  for (const payload of WARM_UP_PAYLOADS) judge(payload);
}
