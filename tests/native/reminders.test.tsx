import { beforeEach, expect, jest, test } from '@jest/globals';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { createDeviceReminders } from '@/services/reminders/deviceReminders';

import { nativeModule, stub } from './nativeModules';

const isAndroid = Platform.OS === 'android';
let reminders;
let setChannel;
let setCategory;

beforeEach(() => {
  setChannel = stub('ExpoNotificationChannelManager', 'setNotificationChannelAsync');
  setCategory = stub('ExpoNotificationCategoriesModule', 'setNotificationCategoryAsync');
  reminders = createDeviceReminders();
});

const AT = Date.parse('2126-06-10T07:05:00Z');
const daily = { id: 'habit-1', habitId: 'habit-1', title: 'Meditate', time: '07:05', at: AT };
const dated = { ...daily, id: 'habit-1@2126-06-10', day: 57138, isLast: true };

/** A request as each platform hands it back. Android gives the data as text. */
const stored = ({ id, title, ...data }) => ({
  identifier: id,
  content: isAndroid ? { title, dataString: JSON.stringify(data) } : { title, data },
});
/** iOS dates a notification in seconds. */
const delivered = (trigger) => ({ request: stored(trigger), date: isAndroid ? AT : AT / 1000 });

test.each([
  ['daily', daily, { hour: 7, minute: 5 }, 'Time to check in.'],
  ['date', dated, { timestamp: AT }, 'Time to check in. Open the app to get more reminders.'],
])(
  'a %s trigger is set with its channel and action, and reads back the same',
  async (type, trigger, timing, body) => {
    const schedule = stub('ExpoNotificationScheduler', 'scheduleNotificationAsync');
    await reminders.schedule([trigger]);

    const { id, title, ...data } = trigger;
    const content = { title, body, sound: true, categoryIdentifier: 'habitReminder', data };
    expect(schedule.mock.calls).toEqual([
      [id, content, { type, ...timing, channelId: 'habit-reminders' }],
    ]);
    const channel = { name: 'Habit reminders', importance: Notifications.AndroidImportance.HIGH };
    expect(setChannel.mock.calls).toEqual(isAndroid ? [['habit-reminders', channel]] : []);
    const done = {
      identifier: 'done',
      buttonTitle: 'Done',
      options: { opensAppToForeground: true },
    };
    expect(setCategory.mock.calls).toEqual([['habitReminder', [done], undefined]]);

    stub('ExpoNotificationScheduler', 'getAllScheduledNotificationsAsync', [stored(trigger)]);
    expect(await reminders.scheduled()).toEqual([trigger]);

    const cancel = stub('ExpoNotificationScheduler', 'cancelScheduledNotificationAsync');
    await reminders.cancel(id);
    expect(cancel.mock.calls).toEqual([[id]]);
  },
);

test('a date that has passed is set for a moment from now, since neither platform would ring it', async () => {
  const schedule = stub('ExpoNotificationScheduler', 'scheduleNotificationAsync');
  const now = jest.spyOn(Date, 'now').mockReturnValue(AT + 60_000);
  await reminders.schedule([dated]);
  now.mockRestore();
  expect(schedule.mock.calls[0][2].timestamp).toBe(AT + 63_000);
  expect(reminders.ringsLate).toBe(isAndroid);
});

test('a trigger that release 1.0.0 set is known as that of its habit', async () => {
  const request = stored({ id: 'habit-1', title: 'Meditate', time: '07:05' });
  stub('ExpoNotificationScheduler', 'getAllScheduledNotificationsAsync', [request]);
  expect(await reminders.scheduled()).toEqual([{ ...daily, at: 0 }]);
});

test("shown rings are listed with their time, without the system's summary, and cleared by id", async () => {
  const summary = { request: { identifier: 'ranker_group', content: {} }, date: AT };
  stub('ExpoNotificationPresenter', 'getPresentedNotificationsAsync', [delivered(dated), summary]);
  expect(await reminders.shown()).toEqual([{ ...dated, shownAt: AT }]);
  const dismiss = stub('ExpoNotificationPresenter', 'dismissNotificationAsync');
  await reminders.dismiss(dated.id);
  expect(dismiss.mock.calls).toEqual([[dated.id]]);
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

test.each([
  ['open', Notifications.DEFAULT_ACTION_IDENTIFIER],
  ['done', 'done'],
])('the "%s" that launched the app is reported once', (choice, actionIdentifier) => {
  let last = { actionIdentifier, notification: delivered(daily) };
  Object.assign(nativeModule('ExpoNotificationsEmitter'), {
    getLastNotificationResponse: () => last,
    clearLastNotificationResponse: () => (last = null),
  });
  const listener = jest.fn();
  for (let mount = 0; mount < 2; mount++) reminders.onTap(listener)();
  expect(listener.mock.calls).toEqual([[{ ...daily, shownAt: AT }, choice]]);
});

test('the note about permission opens system settings', async () => {
  await reminders.openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
