import { toScannedCode } from '../../../utils/scannedCode';
import { createSightingFilter } from '../../../utils/sightingFilter';

const INSIDE_RETICLE = [{ x: 200, y: 400 }];
const OUTSIDE_RETICLE = [{ x: 200, y: 50 }];

let filter;
let payloads;

function emitFrame(data, { type = 'qr', cornerPoints = INSIDE_RETICLE } = {}) {
  filter.handleCameraEvent({ type, data, cornerPoints });
  jest.advanceTimersByTime(100);
}

beforeEach(() => {
  jest.useFakeTimers();
  payloads = [];
  filter = createSightingFilter();
  filter.setReticle({ x: 75, y: 275, width: 250, height: 250 });
  filter.setCodeListener((code) => payloads.push(code.payload));
});

test('a code that stays in view is reported once', () => {
  for (let frameIndex = 0; frameIndex < 200; frameIndex += 1) emitFrame('menu');

  expect(payloads).toEqual(['menu']);
});

test('a code that leaves the view and returns is reported again', () => {
  emitFrame('menu');
  jest.advanceTimersByTime(3000);
  emitFrame('menu');

  expect(payloads).toEqual(['menu', 'menu']);
});

test('a code still in view after the camera restarts is not reported again', () => {
  emitFrame('menu');
  filter.handleCameraStop();
  jest.advanceTimersByTime(60_000);
  filter.handleCameraReady();
  emitFrame('menu');

  expect(payloads).toEqual(['menu']);
});

test('the code in the reticle wins over a neighbour that was read first', () => {
  for (let frameIndex = 0; frameIndex < 20; frameIndex += 1) {
    emitFrame('neighbour', { cornerPoints: OUTSIDE_RETICLE });
    emitFrame('target');
  }

  expect(payloads).toEqual(['target']);
});

test('a lone code outside the reticle is reported after a delay', () => {
  emitFrame('menu', { cornerPoints: OUTSIDE_RETICLE });
  jest.advanceTimersByTime(1000);

  expect(payloads).toEqual(['menu']);
});

test('a barcode read in a single frame is ignored', () => {
  emitFrame('01234565', { type: 'upc_e' });
  emitFrame('BEGIN:VCARD');

  expect(payloads).toEqual(['BEGIN:VCARD']);
});

test('a barcode read in two frames is reported', () => {
  emitFrame('01234565', { type: 'upc_e' });
  emitFrame('01234565', { type: 'upc_e' });

  expect(payloads).toEqual(['01234565']);
});

test.each([
  [
    'prefers raw to the display value',
    { type: 'qr', data: 'Cafe pw', raw: 'WIFI:S:Cafe;P:pw;;' },
    { symbology: 'qr', payload: 'WIFI:S:Cafe;P:pw;;' },
  ],
  [
    'skips the "null" that Android sends for no value',
    { type: 'qr', data: 'menu', raw: 'null' },
    { symbology: 'qr', payload: 'menu' },
  ],
  [
    "maps ML Kit's numeric formats",
    { type: 1024, data: '01234565' },
    { symbology: 'upc_e', payload: '01234565' },
  ],
  ['drops a code without a value', { type: 'qr', data: 'null', raw: 'null' }, null],
  ['drops an unsupported symbology', { type: 'pdf417', data: 'text' }, null],
])('toScannedCode %s', (_description, event, expectedCode) => {
  expect(toScannedCode(event)).toEqual(expectedCode);
});
