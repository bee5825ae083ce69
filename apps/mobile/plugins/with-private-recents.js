const { withMainActivity } = require('expo/config-plugins');

const ON_CREATE_CALL = 'super.onCreate(null)';

// Android captures the app switcher's image before JavaScript can draw a cover. Before Android 13, only FLAG_SECURE
// prevents that capture, and it also blocks screenshots.
const HIDE_RECENTS_STATEMENT = `
    if (android.os.Build.VERSION.SDK_INT >= 33) {
      setRecentsScreenshotEnabled(false)
    } else {
      window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)
    }`;

/** Hides the app's content in Android's app switcher. */
module.exports = function withPrivateRecents(expoConfig) {
  return withMainActivity(expoConfig, (config) => {
    const { contents } = config.modResults;
    if (!contents.includes(ON_CREATE_CALL)) throw new Error(`MainActivity does not contain "${ON_CREATE_CALL}"`);
    if (!contents.includes(HIDE_RECENTS_STATEMENT)) {
      config.modResults.contents = contents.replace(ON_CREATE_CALL, ON_CREATE_CALL + HIDE_RECENTS_STATEMENT);
    }
    return config;
  });
};
