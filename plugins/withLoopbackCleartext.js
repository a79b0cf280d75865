const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'network_security_config';

const LOOPBACK_ONLY_RULES = `
  <base-config cleartextTrafficPermitted="false" />
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="false">localhost</domain>
    <domain includeSubdomains="false">127.0.0.1</domain>
    <domain includeSubdomains="false">::1</domain>
  </domain-config>`;

// The resource overrides `usesCleartextTraffic`, which debug builds need to reach Metro.
const DEBUG_RULES = `
  <base-config cleartextTrafficPermitted="true" />`;

const RULES_BY_SOURCE_SET = {
  main: LOOPBACK_ONLY_RULES,
  debug: DEBUG_RULES,
  debugOptimized: DEBUG_RULES,
};

/**
 * Lets a release build use plain HTTP for a model server on the phone itself, and nowhere else.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withLoopbackCleartext(config) {
  const configWithManifest = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE_NAME}`;
    return mod;
  });
  return withDangerousMod(configWithManifest, [
    'android',
    async (mod) => {
      for (const [sourceSet, rules] of Object.entries(RULES_BY_SOURCE_SET)) {
        const outputDirectory = join(
          mod.modRequest.platformProjectRoot,
          'app/src',
          sourceSet,
          'res/xml',
        );
        await mkdir(outputDirectory, { recursive: true });
        await writeFile(
          join(outputDirectory, `${RESOURCE_NAME}.xml`),
          `<?xml version="1.0" encoding="utf-8"?>\n<network-security-config>${rules}\n</network-security-config>\n`,
        );
      }
      return mod;
    },
  ]);
}

module.exports = withLoopbackCleartext;
