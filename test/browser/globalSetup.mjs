import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { exportWebBuild } from '../support/webBuild.mjs';

/** Exports the app once for all workers, unless WEB_BUILD_DIRECTORY names an existing export. */
export default async function prepareWebBuild() {
  if (process.env.WEB_BUILD_DIRECTORY) return undefined;

  const buildDirectory = await mkdtemp(path.join(tmpdir(), 'wary-web-'));
  await exportWebBuild(buildDirectory);
  process.env.WEB_BUILD_DIRECTORY = buildDirectory;
  return () => rm(buildDirectory, { recursive: true });
}
