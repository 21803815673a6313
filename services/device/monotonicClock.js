export const monotonicClock = {
  /** Milliseconds since an arbitrary start. Changing the phone's date does not affect it. */
  getTime: () => performance.now(),
};
