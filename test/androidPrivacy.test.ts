import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  introspectAndroidConfig,
  PROJECT_DIRECTORY,
  type IntrospectedAndroidConfig,
} from './helpers/introspectAndroidConfig';

const HEALTH_PREFIX = 'android.permission.health.';
const NEEDED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'DETECT_SCREEN_CAPTURE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];

let config: IntrospectedAndroidConfig;

beforeAll(() => {
  config = introspectAndroidConfig();
});

function readProjectFile(path: string) {
  return readFileSync(join(PROJECT_DIRECTORY, path), 'utf8');
}

/** Returns the permissions in the release manifests of all installed packages. */
function listLibraryPermissions() {
  return Object.keys(JSON.parse(readProjectFile('package-lock.json')).packages)
    .filter((directory) => directory.startsWith('node_modules/'))
    .map((directory) => join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(join(PROJECT_DIRECTORY, path)))
    .flatMap((path) => [...readProjectFile(path).matchAll(/<uses-permission[^>]*?name="([^"]+)"/g)])
    .map(([, name]) => name);
}

function listMergedPermissions() {
  return [...new Set([...config.requestedPermissions, ...listLibraryPermissions()])]
    .filter((name) => !config.blockedPermissions.includes(name))
    .sort();
}

describe('permissions', () => {
  test('are only those that the app needs, with those of libraries merged in', () => {
    expect(listMergedPermissions().filter((name) => !name.startsWith(HEALTH_PREFIX))).toEqual(
      NEEDED_PERMISSIONS.map((name) => `android.permission.${name}`),
    );
  });

  test('are each explained in the privacy page', () => {
    const page = readProjectFile('docs/privacy.md');
    const shortNames = listMergedPermissions().map((name) => name.split('.').at(-1));

    expect(shortNames.filter((name) => !page.includes(`\`${name}\``))).toEqual([]);
  });

  test('exclude push messages, which a Gradle dependency declares', () => {
    expect(config.blockedPermissions).toContain('com.google.android.c2dm.permission.RECEIVE');
  });
});

describe('backup and device transfer', () => {
  test('are off in the manifest', () => {
    expect(config.application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('exclude all storage from %s', async (section) => {
    // Introspection skips the plugins that write files.
    const platformProjectRoot = mkdtempSync(join(tmpdir(), 'tessera-android-'));
    const { mods } = require('../plugins/withBackupDisabled')({ name: 'Tessera', slug: 'tessera' });
    await mods.android.dangerous({ mods, modRequest: { platformProjectRoot } });
    const rulesPath = join(platformProjectRoot, 'app/src/main/res/xml/data_extraction_rules.xml');
    const rules = readFileSync(rulesPath, 'utf8').split(section)[1];
    rmSync(platformProjectRoot, { recursive: true });

    const domains = [...rules.matchAll(/<exclude domain="(\w+)" path="\." \/>/g)].map(
      ([, domain]) => domain,
    );
    expect(domains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
  });
});

describe('library telemetry', () => {
  test('Firebase has no project and does not start by itself', () => {
    expect(readProjectFile('app.config.ts')).not.toContain('googleServicesFile');
    expect(config.application['meta-data']).toContainEqual({
      $: { 'android:name': 'firebase_messaging_auto_init_enabled', 'android:value': 'false' },
    });
  });

  test('the WebView that prints the report sends no metrics', () => {
    expect(config.application['meta-data']).toContainEqual({
      $: { 'android:name': 'android.webkit.WebView.MetricsOptOut', 'android:value': 'true' },
    });
  });

  test('expo-camera is built from source without ML Kit', () => {
    const { autolinking } = JSON.parse(readProjectFile('package.json')).expo;

    expect(autolinking.android.buildFromSource).toContain('expo-camera');
    expect(config.gradleProperties['expo.camera.barcode-scanner-enabled']).toBe('false');
  });
});
