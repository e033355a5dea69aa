import { execFileSync } from 'node:child_process';

import { ESLint } from 'eslint';
import { describe, expect, test } from 'vitest';

import { dependencies } from '../../../package.json';

function expoCommand(args, variant = '') {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', APP_VARIANT: variant };
  return JSON.parse(execFileSync(process.execPath, [...args, '--json'], { env, encoding: 'utf8' }));
}
const introspect = (variant) =>
  expoCommand(['node_modules/expo/bin/cli', 'config', '--type', 'introspect'], variant)._internal
    .modResults;

function permissionsIn({ android }, isRemoved) {
  return android.manifest.manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].split('.').at(-1));
}

describe('the default native configuration', () => {
  const native = introspect();
  const [application] = native.android.manifest.manifest.application;

  test('has no cloud backup, network, storage, overlay or push on Android', () => {
    expect(application.$['android:allowBackup']).toBe('false');
    expect(permissionsIn(native, false)).toEqual(['VIBRATE']);
    expect(permissionsIn(native, true)).toEqual(
      expect.arrayContaining([
        'INTERNET',
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
        'RECEIVE',
      ]),
    );
  });

  test('has no entitlement, background mode or file sharing on iOS', () => {
    expect(native.ios.entitlements).toEqual({});
    expect(
      Object.keys(native.ios.infoPlist).filter((key) =>
        /BackgroundModes|FileSharing|DocumentsInPlace/.test(key),
      ),
    ).toEqual([]);
  });

  test('links our own modules, for the exclusion from iCloud and the Escape key', () => {
    const { modules } = expoCommand([
      'node_modules/expo/bin/autolinking',
      'resolve',
      '--platform',
      'apple',
    ]);
    expect(JSON.stringify(modules)).toContain('BackupExclusionModule');
    expect(JSON.stringify(modules)).toContain('EscapeKeyModule');
  });

  test('has no updates', () => {
    expect(native.ios.expoPlist.EXUpdatesEnabled).toBe(false);
    expect(dependencies).not.toHaveProperty('expo-updates');
  });

  test('allows every orientation and multitasking, with no restart on a resize', () => {
    const [{ $: activity }] = application.activity;
    expect(native.ios.infoPlist.UIRequiresFullScreen).toBe(false);
    expect(native.ios.infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
    expect(activity['android:screenOrientation']).toBe('unspecified');
    expect(activity['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['orientation', 'screenSize', 'screenLayout', 'smallestScreenSize']),
    );
  });
});

test('a development build keeps the network for Metro', () => {
  expect(permissionsIn(introspect('development'), false)).toContain('INTERNET');
});

describe('the linter refuses', () => {
  const eslint = new ESLint();
  test.each([
    ['src/application/x.ts', 'void fetch("/x");', 'leave the device'],
    ['src/screens/x.ts', 'void new globalThis.WebSocket("/x");', 'leave the device'],
    [
      'src/services/x.ts',
      'import { getExpoPushTokenAsync } from "expo-notifications"; void getExpoPushTokenAsync;',
      'leave the device',
    ],
    ['src/domain/x.ts', '[1].toSorted();', 'Hermes'],
    ['src/domain/x.ts', 'new Map().keys().map(String);', 'Hermes'],
    ['src/domain/x.ts', 'import "@/services";', 'must not know'],
    ['src/domain/x.ts', 'import "../services";', 'must not know'],
    ['src/screens/x.tsx', 'export const x = <b>Hello</b>;', 'i18next'],
  ])('in %s: %s', async (filePath, code, reason) => {
    const [{ messages }] = await eslint.lintText(code, { filePath });
    expect(messages.map(({ message }) => message).join()).toContain(reason);
  });
});
