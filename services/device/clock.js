export const clock = {
  /** Wall-clock time in milliseconds since the epoch. */
  getTime: () => Date.now(),
};
