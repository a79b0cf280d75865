const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const META_DATA = {
  // expo-notifications always links Firebase Messaging, which otherwise can request a push token.
  firebase_messaging_auto_init_enabled: 'false',
  firebase_data_collection_default_enabled: 'false',
  // expo-print renders the report in a WebView, which otherwise reports usage metrics and
  // contacts Safe Browsing.
  'android.webkit.WebView.MetricsOptOut': 'true',
  'android.webkit.WebView.EnableSafeBrowsing': 'false',
};

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withTelemetryDisabled(config) {
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const [name, value] of Object.entries(META_DATA)) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, value);
    }
    return mod;
  });
}

module.exports = withTelemetryDisabled;
