import { beforeEach, expect, test } from '@jest/globals';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { createDeviceReminders } from '@/services/reminders/deviceReminders';

import { nativeModule, stub } from './nativeModules';

const isAndroid = Platform.OS === 'android';
let reminders;
let setChannel;

beforeEach(() => {
  setChannel = stub('ExpoNotificationChannelManager', 'setNotificationChannelAsync');
  reminders = createDeviceReminders();
});

test('a reminder is one daily trigger under the id of its habit, and reads back the same', async () => {
  const schedule = stub('ExpoNotificationScheduler', 'scheduleNotificationAsync');
  const reminder = { habitId: 'habit-1', title: 'Meditate', time: '07:05' };
  await reminders.schedule(reminder);

  const content = {
    title: 'Meditate',
    body: 'Time to check in.',
    sound: true,
    data: { time: '07:05' },
  };
  const trigger = { type: 'daily', hour: 7, minute: 5, channelId: 'habit-reminders' };
  expect(schedule.mock.calls).toEqual([['habit-1', content, trigger]]);
  const channel = { name: 'Habit reminders', importance: Notifications.AndroidImportance.HIGH };
  expect(setChannel.mock.calls).toEqual(isAndroid ? [['habit-reminders', channel]] : []);

  // Android hands the data back as text.
  const stored = isAndroid ? { title: 'Meditate', dataString: '{"time":"07:05"}' } : content;
  stub('ExpoNotificationScheduler', 'getAllScheduledNotificationsAsync', [
    { identifier: 'habit-1', content: stored, trigger },
  ]);
  expect(await reminders.scheduled()).toEqual([reminder]);

  const cancel = stub('ExpoNotificationScheduler', 'cancelScheduledNotificationAsync');
  await reminders.cancel('habit-1');
  expect(cancel.mock.calls).toEqual([['habit-1']]);
});

test.each([
  [{ granted: true, canAskAgain: true }, 0, 'granted'],
  [{ granted: false, canAskAgain: true, status: 'denied' }, 1, 'granted'],
  [{ granted: false, canAskAgain: false, status: 'denied' }, 0, 'denied'],
])('with permission %j it prompts %i times', async (status, prompts, result) => {
  stub('ExpoNotificationPermissionsModule', 'getPermissionsAsync', status);
  const prompt = stub('ExpoNotificationPermissionsModule', 'requestPermissionsAsync', {
    granted: true,
  });
  expect(await reminders.requestPermission()).toBe(result);
  expect(prompt).toHaveBeenCalledTimes(prompts);
  expect(setChannel).toHaveBeenCalledTimes(Number(isAndroid));
});

test('the tap that launched the app is reported once', () => {
  let last = { notification: { request: { identifier: 'habit-1', content: {} } } };
  Object.assign(nativeModule('ExpoNotificationsEmitter'), {
    getLastNotificationResponse: () => last,
    clearLastNotificationResponse: () => (last = null),
  });
  const taps = [];
  for (let mount = 0; mount < 2; mount++) reminders.onTap((habitId) => taps.push(habitId))();
  expect(taps).toEqual(['habit-1']);
});

test('the note about permission opens system settings', async () => {
  await reminders.openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
