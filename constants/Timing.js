export const Timing = {
  toastMs: 3500,
  /** How long to collect the events of one camera frame before choosing a code. */
  frameBatchMs: 16,
  /** A barcode counts when it is read twice within this time. */
  barcodeConfirmationMs: 2000,
  /** A code must be out of view this long before it is scanned again. */
  sightingGapMs: 2000,
};
