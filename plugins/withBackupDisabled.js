const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RULES_RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** @returns {string} Rules that exclude every storage domain from backup and device transfer. */
function buildExtractionRules() {
  const exclusions = STORAGE_DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`);
  return [
    '<?xml version="1.0" encoding="utf-8"?>',
    '<data-extraction-rules>',
    ...['cloud-backup', 'device-transfer'].flatMap((section) => [
      `  <${section}>`,
      ...exclusions,
      `  </${section}>`,
    ]),
    '</data-extraction-rules>',
    '',
  ].join('\n');
}

/**
 * Android 12+ ignores `allowBackup="false"` for device transfer, so explicit rules are required.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withBackupDisabled(config) {
  const configWithManifest = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
    return mod;
  });
  return withDangerousMod(configWithManifest, [
    'android',
    async (mod) => {
      const outputDirectory = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(outputDirectory, { recursive: true });
      await writeFile(join(outputDirectory, `${RULES_RESOURCE_NAME}.xml`), buildExtractionRules());
      return mod;
    },
  ]);
}

module.exports = withBackupDisabled;
