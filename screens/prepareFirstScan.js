import { judge } from '@wary/core/verdict';

/** Moves the one-time costs of the first verdict to launch, while the camera is still starting. */
export function prepareFirstScan() {
  // expo-router loads the module of a route at its first visit.
  require('./VerdictScreen');
  // An unknown host reaches every index and the link model, which are built on first use.
  judge('https://www.warm-up-bistro.com/menu?table=1');
}
