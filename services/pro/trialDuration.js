const PERIOD_PATTERN = /^P(?:(\d+)Y)?(?:(\d+)M)?(?:(\d+)W)?(?:(\d+)D)?/;

/** Converts an ISO 8601 period to a date-fns Duration. Weeks become days: both stores sell 7 days as P1W. */
export function parseTrialDuration(period) {
  const [, ...digitGroups] = PERIOD_PATTERN.exec(period);
  const [years, months, weeks, days] = digitGroups.map((digits) => Number(digits ?? 0));
  return { years, months, days: weeks * 7 + days };
}
