import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { ROOT_DIRECTORY, runExpoCommand } from './expoCli.mjs';

const readJson = async (filePath) => JSON.parse(await readFile(filePath, 'utf8'));

/**
 * Exports the production entry to `outputDirectory`.
 * Resolves to `{ ios, android }`, each `{ bytecodePath, modulePaths }`.
 */
export async function exportPhoneBundles(outputDirectory) {
  await runExpoCommand(
    ['export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', outputDirectory],
    {
      cwd: ROOT_DIRECTORY,
      variables: { EXPO_PUBLIC_API_URL: 'https://api.example.com' },
    },
  );

  const { fileMetadata } = await readJson(path.join(outputDirectory, 'metadata.json'));
  const bundles = {};
  for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
    const bytecodePath = path.join(outputDirectory, bundle);
    const { sources } = await readJson(`${bytecodePath}.map`);
    bundles[platform] = { bytecodePath, modulePaths: sources };
  }
  return bundles;
}

/** The directories, relative to the repository, of the npm packages in `bundles`. */
export function listBundledPackageDirectories(bundles) {
  const modulePaths = Object.values(bundles).flatMap((bundle) => bundle.modulePaths);
  const directories = modulePaths.map(
    (modulePath) => /^\/(.*node_modules\/(?:@[^/]+\/)?[^/]+)/.exec(modulePath)?.[1],
  );
  return [...new Set(directories.filter(Boolean))];
}
