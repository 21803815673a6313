import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import express from 'express';

import { EXPO_ENVIRONMENT } from '../../dev/expoEnvironment.mjs';
import { startHttpServer } from '../../dev/listen.mjs';

const DEV_DIRECTORY = fileURLToPath(new URL('../../dev', import.meta.url));

/** Exports the dev entry for the web, in production mode, to `outputDirectory`. */
export async function exportWebBuild(outputDirectory) {
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });
}

export function serveWebBuild(buildDirectory) {
  const app = express()
    .use(express.static(buildDirectory, { dotfiles: 'allow' }))
    .use((_request, response) => response.sendFile('index.html', { root: buildDirectory }));
  return startHttpServer(app);
}
