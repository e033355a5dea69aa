// Loaded before every test. Each Expo library's own code then runs, over native modules that tests fill in.
import { jest } from '@jest/globals';

const FILLED_IN_BY_TESTS =
  /Notification|Sharing|DocumentPicker|Haptics|SQLite|BackupExclusion|EscapeKey|WindowControls|Localization/;
const modules = {};

export const nativeModule = (name) =>
  (modules[name] ??= Object.assign(new globalThis.expo.NativeModule(), { removeListeners() {} }));

/** Gives a native module a method that resolves to `result`, and returns it for its calls. */
export function stub(name, method, result) {
  return (nativeModule(name)[method] = jest.fn(async () => result));
}

const core = jest.requireMock('expo-modules-core');
const fromPreset = core.requireOptionalNativeModule;

function requireNativeModule(name) {
  // The preset would pass for Expo Go.
  if (name === 'ExpoGo') return null;
  return FILLED_IN_BY_TESTS.test(name) ? nativeModule(name) : fromPreset(name);
}

Object.assign(core, { requireNativeModule, requireOptionalNativeModule: requireNativeModule });
stub('NotificationsServerRegistrationModule', 'getRegistrationInfoAsync', null);
stub('WindowControls', 'topInset', 0);

// The library takes these two functions when it loads, so a test changes what they read.
export const deviceSettings = { languageCode: 'en', regionCode: 'US' };
Object.assign(nativeModule('ExpoLocalization'), {
  getLocales: () => [deviceSettings],
  getCalendars: () => [deviceSettings],
});
