import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DOMParser } from '@xmldom/xmldom';

import { ROOT_DIRECTORY, runExpoCommand } from '../../scripts/expoCli.mjs';

const PREBUILD_TIMEOUT_MS = 5 * 60_000;
const PREBUILD_INPUTS = ['app.config.js', 'package.json', 'assets', 'plugins'];
// Prebuild edits package.json and writes ios/ and android/, so it runs on a copy.
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'wary-prebuild-'));

const parseXmlFile = (filePath) =>
  new DOMParser().parseFromString(readFileSync(path.resolve(projectDirectory, filePath), 'utf8'), 'text/xml');
const findElements = (parent, tagName) => Array.from(parent.getElementsByTagName(tagName));
const getName = (element) => element.getAttribute('android:name');
const findNamedElement = (parent, tagName, nameSuffix) =>
  findElements(parent, tagName).find((element) => getName(element).endsWith(nameSuffix));
const isRemoval = (element) => element.getAttribute('tools:node') === 'remove';

function runAutolinking(command, platform) {
  const output = execFileSync(
    'npx',
    ['expo-modules-autolinking', command, '--platform', platform, '--json'],
    { cwd: ROOT_DIRECTORY },
  );
  return JSON.parse(output);
}

const resolveNativeModules = (platform) => runAutolinking('resolve', platform).modules;

beforeAll(async () => {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  await runExpoCommand(['prebuild', '--no-install'], { cwd: projectDirectory });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('the Android project', () => {
  const readManifest = () => parseXmlFile('android/app/src/main/AndroidManifest.xml');

  test('asks, with its libraries, only for the permissions that it uses', () => {
    const libraryManifests = resolveNativeModules('android')
      .flatMap(({ projects = [] }) =>
        projects.map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml')),
      )
      .filter(existsSync)
      .map(parseXmlFile);
    const elements = [readManifest(), ...libraryManifests].flatMap((manifest) =>
      findElements(manifest, 'uses-permission'),
    );
    const removedNames = elements.filter(isRemoval).map(getName);
    const mergedNames = new Set(elements.map(getName).filter((name) => !removedNames.includes(name)));

    expect([...mergedNames].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      // expo-screen-capture, which hides clinical mode from the app switcher, throws at launch without it.
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  test('turns backups off', () => {
    const [application] = findElements(readManifest(), 'application');

    expect(application.getAttribute('android:allowBackup')).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes its files and databases from %s', (section) => {
    const [application] = findElements(readManifest(), 'application');
    const resourcePath = application.getAttribute('android:dataExtractionRules').slice('@'.length);
    const [rules] = findElements(parseXmlFile(`android/app/src/main/res/${resourcePath}.xml`), section);

    const excludedDomains = findElements(rules, 'exclude').map((element) => element.getAttribute('domain'));
    expect(excludedDomains).toEqual(expect.arrayContaining(['root', 'file', 'database', 'sharedpref']));
  });

  test('opts out of WebView metrics', () => {
    const element = findNamedElement(readManifest(), 'meta-data', 'android.webkit.WebView.MetricsOptOut');

    expect(element.getAttribute('android:value')).toBe('true');
  });

  test("removes the backend that uploads ML Kit's metrics", () => {
    const service = findNamedElement(readManifest(), 'service', '.TransportBackendDiscovery');

    expect(isRemoval(findNamedElement(service, 'meta-data', '.CctBackendFactory'))).toBe(true);
  });

  test("does not download Google's scanner screen", () => {
    expect(isRemoval(findNamedElement(readManifest(), 'meta-data', 'mlkit.vision.DEPENDENCIES'))).toBe(true);
  });

  test('links the billing module', () => {
    expect(resolveNativeModules('android').map((module) => module.packageName)).toContain('wary-billing');
  });
});

describe('the iOS project', () => {
  test('asks only for the camera, Face ID and reading photos', () => {
    const keys = findElements(parseXmlFile('ios/Wary/Info.plist'), 'key').map(
      (element) => element.textContent,
    );

    expect(keys.filter((key) => key.endsWith('UsageDescription')).sort()).toEqual([
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      // The development client's; the next test covers its removal.
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('deletes the local network permission from release builds', () => {
    const xcodeProject = readFileSync(
      path.join(projectDirectory, 'ios/Wary.xcodeproj/project.pbxproj'),
      'utf8',
    );

    expect(xcodeProject).toContain('Delete :NSLocalNetworkUsageDescription');
  });

  test('has no local-networking exception, which would override the one for http pages', () => {
    expect(readFileSync(path.join(projectDirectory, 'ios/Wary/Info.plist'), 'utf8')).not.toContain(
      'NSAllowsLocalNetworking',
    );
  });

  test('does not link the icon fonts of the toast library', () => {
    const { dependencies } = runAutolinking('react-native-config', 'ios');

    expect(Object.keys(dependencies)).toContain('react-native-webview');
    expect(Object.keys(dependencies)).not.toContain('react-native-vector-icons');
  });

  test('links the billing, backup-exclusion and ephemeral-fetch modules', () => {
    const packageNames = resolveNativeModules('apple').map((module) => module.packageName);

    expect(packageNames).toEqual(
      expect.arrayContaining(['wary-billing', 'wary-backup-exclusion', 'wary-ephemeral-fetch']),
    );
  });
});
