export const RESCAN_WINDOW_MS = 10_000;
