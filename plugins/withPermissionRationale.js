const { withMainActivity } = require('expo/config-plugins');

/** Health Connect sends the first action up to Android 13, and the second from Android 14. */
const RATIONALE_ACTIONS = [
  'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
  'android.intent.action.VIEW_PERMISSION_USAGE',
];
const PRIVACY_POLICY_PATH = 'settings/privacy';
const REDIRECT_CALL = 'redirectRationaleIntent(intent)';
const SUPER_ON_CREATE = /^( *)super\.onCreate\(/m;

/**
 * @param {string} privacyUrl
 * @returns {string} The Kotlin members that MainActivity gains.
 */
function buildMembers(privacyUrl) {
  return `
  override fun onNewIntent(intent: android.content.Intent) {
    ${REDIRECT_CALL}
    super.onNewIntent(intent)
  }

  private fun redirectRationaleIntent(intent: android.content.Intent?) {
    if (intent == null) return
    if (${RATIONALE_ACTIONS.map((action) => `intent.action == "${action}"`).join(' ||\n        ')}) {
      intent.action = android.content.Intent.ACTION_VIEW
      intent.data = android.net.Uri.parse("${privacyUrl}")
    }
  }
`;
}

/**
 * @param {string} source The text of MainActivity.kt.
 * @param {string} privacyUrl
 * @returns {string}
 */
function addRationaleRedirect(source, privacyUrl) {
  if (source.includes(REDIRECT_CALL)) return source;
  if (!SUPER_ON_CREATE.test(source) || source.includes('fun onNewIntent')) {
    throw new Error('MainActivity.kt must call super.onCreate and must not override onNewIntent');
  }
  return source
    .replace(SUPER_ON_CREATE, `$1${REDIRECT_CALL}\n$&`)
    .replace(/}\s*$/, `${buildMembers(privacyUrl)}}\n`);
}

/**
 * Health Connect's privacy policy link starts MainActivity with an action that React Native's
 * Linking ignores. This turns that intent into a deep link, on a cold start and on a warm one.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withPermissionRationale(config) {
  return withMainActivity(config, (mod) => {
    const privacyUrl = `${config.scheme}://${PRIVACY_POLICY_PATH}`;
    mod.modResults.contents = addRationaleRedirect(mod.modResults.contents, privacyUrl);
    return mod;
  });
}

module.exports = withPermissionRationale;
