import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../scripts/expoCli.mjs';
import { exportPhoneBundles, listBundledPackageDirectories } from '../../scripts/exportPhoneBundles.mjs';

const EXPORT_TIMEOUT_MS = 20 * 60_000;
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'wary-export-'));
let bundles;

beforeAll(async () => {
  bundles = await exportPhoneBundles(outputDirectory);
}, EXPORT_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('the production %s bundle', (platform) => {
  test('holds the real services', () => {
    expect(bundles[platform].modulePaths).toContain('/services/createPhoneServices.js');
  });

  test('holds no module of dev/, test/ or the server', () => {
    const isUnshipped = (modulePath) => /^\/(dev|test|bench|scripts|server)\//.test(modulePath);

    expect(bundles[platform].modulePaths.filter(isUnshipped)).toEqual([]);
  });

  test('is at most 7 MB of bytecode', () => {
    expect(statSync(bundles[platform].bytecodePath).size).toBeLessThanOrEqual(7_000_000);
  });

  test('ships only the four weights of Inter and Ionicons', () => {
    const fontPaths = bundles[platform].modulePaths.filter((modulePath) => /\.[ot]tf$/.test(modulePath));

    expect(fontPaths.map((fontPath) => path.parse(fontPath).name).sort()).toEqual([
      'Inter_400Regular',
      'Inter_500Medium',
      'Inter_600SemiBold',
      'Inter_700Bold',
      'Ionicons',
    ]);
  });
});

test('the Licences screen credits every bundled package (npm run licences:build updates it)', () => {
  const groups = JSON.parse(
    readFileSync(path.join(ROOT_DIRECTORY, 'assets/licences.generated.json'), 'utf8'),
  );
  const creditedNames = groups.flatMap((group) => group.works.map((work) => work.name));
  const bundledNames = listBundledPackageDirectories(bundles).map((directory) =>
    directory.split('node_modules/').at(-1),
  );

  expect(bundledNames.filter((name) => !creditedNames.includes(name))).toEqual([]);
});
