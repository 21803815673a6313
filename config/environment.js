// Metro inlines EXPO_PUBLIC_* variables at build time.
export const API_URL = process.env.EXPO_PUBLIC_API_URL;
