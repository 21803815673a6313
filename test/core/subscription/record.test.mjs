import {
  FREE_ENTITLEMENT,
  INITIAL_RECORD,
  advanceRecordTime,
  applyStoreReport,
  applyVerification,
  applyVerificationFailure,
  getCurrentEntitlement,
} from '@wary/core/subscription';
import * as fc from 'fast-check';

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;
const START_TIME = Date.parse('2027-01-08T12:00:00Z');
const PURCHASE = { id: '1', platform: 'ios', receipt: 'first' };
const TRIAL_REPLY = {
  isPro: true,
  plan: 'yearly',
  expiresAt: '2027-01-15T12:00:00Z',
  inTrial: true,
  verifiedAt: '2027-01-08T12:00:00Z',
};

function createPurchasedRecord(deviceTime = START_TIME) {
  return applyStoreReport(advanceRecordTime(INITIAL_RECORD, deviceTime), PURCHASE);
}

/** Shows the record each of `offsetsMs`, relative to START_TIME, as the phone's clock. */
function applyClockReadings(record, ...offsetsMs) {
  return offsetsMs.reduce((current, offsetMs) => advanceRecordTime(current, START_TIME + offsetMs), record);
}

function isProAfter(record, ...offsetsMs) {
  return getCurrentEntitlement(applyClockReadings(record, ...offsetsMs)).isPro;
}

describe('a verified entitlement', () => {
  const record = applyVerification(createPurchasedRecord(), TRIAL_REPLY, true);

  test.each([
    [7 * DAY_MS - 1, true],
    [7 * DAY_MS, false],
  ])('after %i ms has isPro %s', (offsetMs, isPro) => {
    expect(isProAfter(record, offsetMs)).toBe(isPro);
  });

  test.each([
    [HOUR_MS, 7],
    [DAY_MS, 6],
    [7 * DAY_MS - 1, 1],
  ])('after %i ms has %i days left', (offsetMs, dayCount) => {
    expect(getCurrentEntitlement(applyClockReadings(record, offsetMs)).remainingDayCount).toBe(dayCount);
  });

  test('is not revived by setting the clock back', () => {
    expect(isProAfter(record, 8 * DAY_MS, 0)).toBe(false);
  });

  test('is not extended by setting the clock back before it expires', () => {
    expect(isProAfter(record, 6 * DAY_MS, 0, DAY_MS)).toBe(false);
  });

  test('is not shortened by setting the clock back', () => {
    expect(isProAfter(record, 6 * DAY_MS, 0, DAY_MS - 1)).toBe(true);
  });

  test('returns at the next verification after the clock was wrongly ahead', () => {
    const correctedRecord = applyVerification(applyClockReadings(record, 900 * DAY_MS, 0), TRIAL_REPLY, true);

    expect(isProAfter(correctedRecord, DAY_MS)).toBe(true);
  });

  test('does not use up the provisional grant when the server is unreachable', () => {
    expect(applyVerificationFailure(record, true).provisionalGrant).toBeNull();
  });

  test("lasts exactly 7 days whatever the error of the phone's clock", () => {
    const property = fc.property(fc.integer({ min: -900 * DAY_MS, max: 900 * DAY_MS }), (errorMs) => {
      const skewedRecord = applyVerification(createPurchasedRecord(START_TIME + errorMs), TRIAL_REPLY, true);

      expect(isProAfter(skewedRecord, errorMs + 7 * DAY_MS - 1)).toBe(true);
      expect(isProAfter(skewedRecord, errorMs + 7 * DAY_MS)).toBe(false);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('provisional Pro', () => {
  const record = applyVerificationFailure(createPurchasedRecord(), true);

  test.each([
    [72 * HOUR_MS - 1, true],
    [72 * HOUR_MS, false],
  ])('after %i ms has isPro %s', (offsetMs, isPro) => {
    expect(isProAfter(record, offsetMs)).toBe(isPro);
  });

  test('is not restarted by further failures', () => {
    const laterRecord = applyVerificationFailure(applyClockReadings(record, 73 * HOUR_MS), true);

    expect(isProAfter(laterRecord)).toBe(false);
  });

  test('is granted again for a new payment', () => {
    const renewedRecord = applyStoreReport(applyClockReadings(record, 30 * DAY_MS), { ...PURCHASE, id: '2' });

    expect(isProAfter(applyVerificationFailure(renewedRecord, true))).toBe(true);
  });

  test('ends when the store stops reporting the subscription', () => {
    expect(isProAfter(applyStoreReport(record, null))).toBe(false);
  });

  test('ends when the server refuses the purchase', () => {
    expect(isProAfter(applyVerification(record, FREE_ENTITLEMENT, true))).toBe(false);
  });

  test('is not granted for a purchase that the server has refused', () => {
    const refusedRecord = applyVerification(createPurchasedRecord(), FREE_ENTITLEMENT, true);

    expect(isProAfter(applyVerificationFailure(refusedRecord, true))).toBe(false);
  });

  test('is not granted for a saved receipt that the store does not report', () => {
    expect(isProAfter(applyVerificationFailure(createPurchasedRecord(), false))).toBe(false);
  });
});
