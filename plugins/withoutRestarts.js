const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** What a docked keyboard, another display or a new text size changes, and Expo's template omits. */
const HANDLED = ['navigation', 'touchscreen', 'density', 'colorMode', 'fontScale'];

/** Android recreates an activity for any change that it does not list, which drops an open form. */
module.exports = function withoutRestarts(config) {
  return withAndroidManifest(config, (mod) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const listed = activity['android:configChanges'].split('|');
    activity['android:configChanges'] = [...new Set([...listed, ...HANDLED])].join('|');
    return mod;
  });
};
