const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');

const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${EXCLUSIONS}</cloud-backup>
  <device-transfer>${EXCLUSIONS}</device-transfer>
</data-extraction-rules>
`;

async function writeRulesFile(config) {
  const xmlDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(xmlDirectory, { recursive: true });
  await writeFile(path.join(xmlDirectory, `${RESOURCE_NAME}.xml`), RULES_XML);
  return config;
}

function referenceRulesFile(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
  application.$['android:fullBackupContent'] = 'false';
  return config;
}

/** From Android 12, allowBackup="false" no longer stops device-to-device transfer; extraction rules do. */
module.exports = function withAndroidBackupExclusion(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', writeRulesFile]), referenceRulesFile);
};
