import type { AndroidConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const PROJECT_DIRECTORY = join(__dirname, '../..');

export interface IntrospectedAndroidConfig {
  manifest: AndroidConfig.Manifest.AndroidManifest['manifest'];
  application: AndroidConfig.Manifest.ManifestApplication;
  /** Full names. Gradle later adds those of library manifests, except the blocked ones. */
  requestedPermissions: string[];
  blockedPermissions: string[];
  gradleProperties: Record<string, string>;
}

/** Runs the config plugins without writing files. It takes seconds: call it once per test file. */
export function introspectAndroidConfig(): IntrospectedAndroidConfig {
  const output = execFileSync(
    process.execPath,
    [join(PROJECT_DIRECTORY, 'node_modules/expo/bin/cli'), 'config', '--type=introspect', '--json'],
    {
      cwd: PROJECT_DIRECTORY,
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const results = JSON.parse(output)._internal.modResults.android;
  const { manifest }: AndroidConfig.Manifest.AndroidManifest = results.manifest;
  const properties: AndroidConfig.Properties.PropertiesItem[] = results.gradleProperties;
  const listPermissions = (isBlocked: boolean) =>
    (manifest['uses-permission'] ?? [])
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
      .map(({ $ }) => $['android:name']);

  return {
    manifest,
    application: manifest.application![0],
    requestedPermissions: listPermissions(false),
    blockedPermissions: listPermissions(true),
    gradleProperties: Object.fromEntries(
      properties.flatMap((item) => (item.type === 'property' ? [[item.key, item.value]] : [])),
    ),
  };
}
