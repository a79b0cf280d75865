const { withBuildProperties } = require('expo-build-properties');
const { withAppBuildGradle } = require('expo/config-plugins');

const OPTIMIZING_RULES_FILE = 'proguard-android-optimize.txt';
const DEFAULT_RULES_FILE_PATTERN = /proguard-android(-optimize)?\.txt/;

const RULES = `
-assumenosideeffects class android.util.Log {
    public static int v(...);
    public static int d(...);
}

# Native modules find classes, fields and error codes by name.
-dontobfuscate

# Expo 57's own rules assume no optimization, which removes marker interfaces and annotations.
# Without them, a native call that takes an options object can fail.
-keep class expo.modules.kotlin.records.** { *; }
-keep interface expo.modules.kotlin.types.Enumerable

# expo-print's callbacks must stay in this package to call package-private constructors.
-keep class android.print.PrintDocumentAdapter*Callback { *; }

# Fresco creates this decoder by reflection.
-keep class com.facebook.animated.gif.GifImageDecoder { public <init>(...); }

# expo-camera refers to the scanner classes that this build leaves out.
-dontwarn com.google.mlkit.**
-dontwarn com.google.android.gms.**
-dontwarn androidx.camera.mlkit.**
`;

/**
 * expo-speech-recognition writes every transcript to logcat with `Log.d`. This makes R8 remove
 * those calls from release builds. The template's default rules turn off the optimization pass
 * that does so, so they are replaced.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withDebugLogsRemoved(config) {
  const configWithRules = withBuildProperties(config, {
    android: { enableMinifyInReleaseBuilds: true, extraProguardRules: RULES },
  });
  return withAppBuildGradle(configWithRules, (mod) => {
    const { contents } = mod.modResults;
    if (!DEFAULT_RULES_FILE_PATTERN.test(contents)) {
      throw new Error(`app/build.gradle does not match ${DEFAULT_RULES_FILE_PATTERN}`);
    }
    mod.modResults.contents = contents.replace(DEFAULT_RULES_FILE_PATTERN, OPTIMIZING_RULES_FILE);
    return mod;
  });
}

module.exports = withDebugLogsRemoved;
