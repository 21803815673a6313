import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const DEV_DIRECTORY = fileURLToPath(new URL('../dev', import.meta.url));
export const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** The environment in which the Expo CLI neither contacts Expo's servers nor opens windows. */
export function getExpoEnvironment(variables) {
  return {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    BROWSER: 'none',
    ...variables,
  };
}

export function runExpoCommand(args, { cwd, variables }) {
  return promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd,
    env: getExpoEnvironment(variables),
  });
}
