import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import appConfig from '../../app.config';
import withPermissionRationale from '../../plugins/withPermissionRationale';
import {
  introspectAndroidConfig,
  PROJECT_DIRECTORY,
  type IntrospectedAndroidConfig,
} from '../helpers/introspectAndroidConfig';

const RATIONALE_ACTION = 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE';
const USAGE_ACTION = 'android.intent.action.VIEW_PERMISSION_USAGE';

describe('the Android config', () => {
  let config: IntrospectedAndroidConfig;
  beforeAll(() => {
    config = introspectAndroidConfig();
  });

  const listActions = (component) =>
    component['intent-filter'].flatMap(({ action }) => action.map(({ $ }) => $['android:name']));

  test('requests a read permission for each type and for history, and no other', () => {
    const prefix = 'android.permission.health.';
    const names = config.requestedPermissions
      .filter((name) => name.startsWith(prefix))
      .map((name) => name.slice(prefix.length));

    expect(names.sort()).toEqual([
      'READ_BLOOD_GLUCOSE',
      'READ_BODY_TEMPERATURE',
      'READ_EXERCISE',
      'READ_HEALTH_DATA_HISTORY',
      'READ_HEART_RATE_VARIABILITY',
      'READ_HYDRATION',
      'READ_MENSTRUATION',
      'READ_OXYGEN_SATURATION',
      'READ_RESTING_HEART_RATE',
      'READ_SLEEP',
      'READ_STEPS',
      'READ_WEIGHT',
    ]);
  });

  test('has the rationale intent filter for Android 13 and earlier', () => {
    expect(config.application.activity.flatMap(listActions)).toContain(RATIONALE_ACTION);
  });

  test('has the permission usage alias for Android 14 and later', () => {
    const [alias] = config.application['activity-alias'];

    expect(listActions(alias)).toEqual([USAGE_ACTION]);
    expect(alias.$).toMatchObject({
      'android:targetActivity': '.MainActivity',
      'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
    });
  });

  test('has minSdk 26', () => {
    expect(config.gradleProperties['android.minSdkVersion']).toBe('26');
  });

  test('includes the rationale plugin', () => {
    expect(appConfig.plugins).toContain('./plugins/withPermissionRationale');
  });
});

describe("the rationale plugin, on Expo's own MainActivity template", () => {
  const template = execFileSync(
    'tar',
    [
      '-xzOf',
      join(PROJECT_DIRECTORY, 'node_modules/expo/template.tgz'),
      'package/android/app/src/main/java/com/helloworld/MainActivity.kt',
    ],
    { encoding: 'utf8' },
  );

  async function applyPlugin(contents: string) {
    const config = withPermissionRationale({ ...appConfig });
    const modResults = { contents, language: 'kt' };
    const result = await config.mods.android.mainActivity({
      ...config,
      modResults,
      modRequest: {},
    });
    return result.modResults.contents;
  }

  test('redirects the intent before React Native reads it, on a cold and a warm start', async () => {
    const source = await applyPlugin(template);

    expect(source).toMatch(/redirectRationaleIntent\(intent\)\s+super\.onCreate\(null\)/);
    expect(source).toMatch(/redirectRationaleIntent\(intent\)\s+super\.onNewIntent\(intent\)/);
  });

  test('turns both actions into the privacy link, inside the class', async () => {
    expect(await applyPlugin(template)).toMatch(
      new RegExp(
        `${RATIONALE_ACTION}.+${USAGE_ACTION}.+"tessera://settings/privacy"\\)\\s+}\\s+}\\s+}\\s+$`,
        's',
      ),
    );
  });

  test('changes nothing on a second run', async () => {
    const source = await applyPlugin(template);

    expect(await applyPlugin(source)).toBe(source);
  });

  test('fails the prebuild if the template has another shape', async () => {
    await expect(applyPlugin('class MainActivity {}')).rejects.toThrow('super.onCreate');
  });
});
