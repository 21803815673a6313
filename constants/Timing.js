export const Timing = {
  toastMs: 3500,
  /** How long a code outside the reticle waits for one inside it. */
  outsideReticleDelayMs: 1000,
  /** A barcode counts when it is read twice within this time. */
  barcodeConfirmationMs: 2000,
  /** A code must be out of view this long before it is scanned again. */
  sightingGapMs: 2000,
};
