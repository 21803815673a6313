import express from 'express';

import { DEV_DIRECTORY, runExpoCommand } from '../../scripts/expoCli.mjs';
import { startHttpServer } from '../../dev/listen.mjs';

/** Exports the dev entry for the web, in production mode, to `outputDirectory`. */
export async function exportWebBuild(outputDirectory) {
  await runExpoCommand(['export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: DEV_DIRECTORY,
  });
}

export function serveWebBuild(buildDirectory) {
  const app = express()
    .use(express.static(buildDirectory, { dotfiles: 'allow' }))
    .use((_request, response) => response.sendFile('index.html', { root: buildDirectory }));
  return startHttpServer(app);
}
