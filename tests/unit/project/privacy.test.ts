import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { ESLint } from 'eslint';
import { describe, expect, onTestFinished, test } from 'vitest';

import { dependencies } from '../../../package.json';
import withoutDeviceTransfer from '../../../plugins/withoutDeviceTransfer';

function expoCommand(args, variant = '') {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', APP_VARIANT: variant };
  return JSON.parse(execFileSync(process.execPath, [...args, '--json'], { env, encoding: 'utf8' }));
}
const introspect = (variant) =>
  expoCommand(['node_modules/expo/bin/cli', 'config', '--type', 'introspect'], variant)._internal
    .modResults;

const linkedModules = (platform) =>
  expoCommand(['node_modules/expo/bin/autolinking', 'resolve', '--platform', platform]).modules;

const lastWord = (name) => name.split('.').at(-1);

function permissionsIn({ android }, isRemoved) {
  return android.manifest.manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => lastWord($['android:name']));
}

describe('the default native configuration', () => {
  const native = introspect();
  const [application] = native.android.manifest.manifest.application;
  const [{ $: activity }] = application.activity;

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
        'WAKE_LOCK',
        'BIND_GET_INSTALL_REFERRER_SERVICE',
        'READ_APP_BADGE',
        'CHANGE_BADGE',
      ]),
    );
  });

  const removedComponents = ['provider', 'receiver', 'service']
    .flatMap((kind) => application[kind] ?? [])
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => lastWord($['android:name']));

  test('never starts Firebase', () => {
    expect(removedComponents).toEqual(
      expect.arrayContaining([
        'FirebaseInitProvider',
        'ComponentDiscoveryService',
        'FirebaseInstanceIdReceiver',
        'FirebaseMessagingService',
        'JobInfoSchedulerService',
      ]),
    );
  });

  test("keeps, of what Expo's modules declare, only what reminders, haptics and files need", () => {
    const declared = linkedModules('android')
      .flatMap(({ projects }) => projects)
      .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .flatMap((file) => [
        ...readFileSync(file, 'utf8').matchAll(
          /<(?:uses-permission|provider|receiver|service|activity)\s[^>]*android:name="(.+?)"/g,
        ),
      ])
      .map(([, name]) => lastWord(name));
    const removed = [...permissionsIn(native, true), ...removedComponents];
    expect(declared.filter((name) => !removed.includes(name)).sort()).toEqual([
      'FileSystemFileProvider',
      'NotificationForwarderActivity',
      'NotificationsService',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SharingFileProvider',
      'VIBRATE',
    ]);
  });

  test('leaves the journal out of a direct transfer to a new Android phone', async () => {
    const platformProjectRoot = mkdtempSync(join(tmpdir(), 'android-'));
    onTestFinished(() => rmSync(platformProjectRoot, { recursive: true }));
    const config = withoutDeviceTransfer({});
    await config.mods.android.dangerous({ ...config, modRequest: { platformProjectRoot } });

    const resource = application.$['android:dataExtractionRules'].slice(1);
    const rules = readFileSync(
      join(platformProjectRoot, `app/src/main/res/${resource}.xml`),
      'utf8',
    );
    for (const section of ['cloud-backup', 'device-transfer'])
      for (const domain of ['root', 'file', 'database', 'sharedpref'])
        expect(rules.split(section)[1]).toContain(`<exclude domain="${domain}" path="."/>`);
  });

  test('has no entitlement, background mode or file sharing on iOS', () => {
    expect(native.ios.entitlements).toEqual({});
    expect(
      Object.keys(native.ios.infoPlist).filter((key) =>
        /BackgroundModes|FileSharing|DocumentsInPlace/.test(key),
      ),
    ).toEqual([]);
  });

  test('links our own modules, for iCloud, the Escape key and the window controls', () => {
    const linked = JSON.stringify(linkedModules('apple'));
    for (const name of ['BackupExclusion', 'EscapeKey', 'WindowControls'])
      expect(linked).toContain(`${name}Module`);
  });

  test('has no updates', () => {
    expect(native.ios.expoPlist.EXUpdatesEnabled).toBe(false);
    expect(dependencies).not.toHaveProperty('expo-updates');
  });

  test('allows every orientation and multitasking, with no restart on a resize', () => {
    expect(native.ios.infoPlist.UIRequiresFullScreen).toBe(false);
    expect(native.ios.infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
    expect(activity['android:screenOrientation']).toBe('unspecified');
    expect(activity['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['orientation', 'screenSize', 'screenLayout', 'smallestScreenSize']),
    );
  });

  test('does not restart for a docked keyboard, another display, a text size or a locale', () => {
    expect(activity['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining([
        'keyboard',
        'keyboardHidden',
        'navigation',
        'density',
        'fontScale',
        'locale',
      ]),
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
