import withDebugLogsRemoved from '../plugins/withDebugLogsRemoved';

async function applyToBuildGradle(contents: string) {
  const config = withDebugLogsRemoved({ name: 'Tessera', slug: 'tessera' });
  const modResults = { contents, language: 'groovy' };
  const result = await config.mods.android.appBuildGradle({
    ...config,
    modResults,
    modRequest: {},
  });
  return result.modResults.contents;
}

test("replaces the template's rules, which turn off optimization", async () => {
  const contents = await applyToBuildGradle('getDefaultProguardFile("proguard-android.txt")');

  expect(contents).toBe('getDefaultProguardFile("proguard-android-optimize.txt")');
});

test('fails the build if the template no longer names those rules', async () => {
  await expect(applyToBuildGradle('android {}')).rejects.toThrow('app/build.gradle does not match');
});
