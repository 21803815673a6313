import { Timing } from '../constants/Timing';
import { toScannedCode } from './scannedCode';

/** How far the centre of a code is from the centre of the reticle, where 1 is the reticle's edge. */
function getRelativeDistance({ cornerPoints }, reticle) {
  if (!reticle?.height || !cornerPoints?.length) return 0;

  function getAxisDistance(axis, size) {
    const center = cornerPoints.reduce((sum, point) => sum + point[axis], 0) / cornerPoints.length;
    return Math.abs(center - reticle[axis] - size / 2) / (size / 2);
  }
  return Math.max(getAxisDistance('x', reticle.width), getAxisDistance('y', reticle.height));
}

/** Reduces the camera's repeating events to one `{ symbology, payload }` per sighting. */
export function createSightingFilter() {
  const lastReadTimeByBarcode = new Map();
  let codeListener = null;
  let reticle = null;
  let candidates = [];
  let selectionTimer = null;
  let currentSighting = null;

  // A dense QR code is sometimes misread as a barcode for a single frame.
  function confirmBarcode(payload, time) {
    const lastReadTime = lastReadTimeByBarcode.get(payload) ?? -Infinity;
    lastReadTimeByBarcode.set(payload, time);
    return time - lastReadTime <= Timing.barcodeConfirmationMs;
  }

  function selectNearestCandidate() {
    const [{ code, time }] = candidates.sort((first, second) => first.distance - second.distance);
    candidates = [];
    selectionTimer = null;

    const isSameSighting =
      currentSighting?.payload === code.payload &&
      time - currentSighting.lastSeenTime <= Timing.sightingGapMs;
    currentSighting = { payload: code.payload, lastSeenTime: time };
    if (!isSameSighting) codeListener?.(code);
  }

  function handleCameraEvent(event) {
    const code = toScannedCode(event);
    const time = Date.now();
    if (!code || (code.symbology !== 'qr' && !confirmBarcode(code.payload, time))) return;

    // Phones report one code a frame, so the code that the user aims at may arrive after its neighbour.
    const distance = getRelativeDistance(event, reticle);
    candidates.push({ code, time, distance });
    if (distance <= 1) {
      clearTimeout(selectionTimer);
      selectionTimer = setTimeout(selectNearestCandidate, 0);
    } else {
      selectionTimer ??= setTimeout(selectNearestCandidate, Timing.outsideReticleDelayMs);
    }
  }

  // Time with the camera stopped is no gap: a code still in view after Verdict closes is the same sighting.
  function handleCameraStop() {
    clearTimeout(selectionTimer);
    selectionTimer = null;
    candidates = [];
    lastReadTimeByBarcode.clear();
    if (currentSighting) currentSighting.lastSeenTime = Infinity;
  }

  function handleCameraReady() {
    if (currentSighting) currentSighting.lastSeenTime = Date.now();
  }

  return {
    handleCameraEvent,
    handleCameraReady,
    handleCameraStop,
    setCodeListener(listener) {
      codeListener = listener;
    },
    /** `layout` is `{ x, y, width, height }` in the coordinates of the camera view. */
    setReticle(layout) {
      reticle = layout;
    },
  };
}
