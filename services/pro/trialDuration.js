const DURATION_UNITS = new Map([
  ['D', 'days'],
  ['M', 'months'],
  ['Y', 'years'],
]);

/** Returns a date-fns Duration. `unit` is an ISO 8601 designator. Both stores sell 7 days as one week. */
export function createTrialDuration(unitCount, unit) {
  return unit === 'W' ? { days: unitCount * 7 } : { [DURATION_UNITS.get(unit)]: unitCount };
}
