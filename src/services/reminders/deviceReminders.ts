import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { t } from '@/i18n';

import type { ReminderPermission, Reminders } from './types';

const CHANNEL_ID = 'habit-reminders';

function permissionFrom({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): ReminderPermission {
  if (granted) return 'granted';
  // Android reports "denied" before it has ever asked, so only this flag tells the two apart.
  return canAskAgain ? 'askable' : 'denied';
}

async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('reminders.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

const permission: Reminders['permission'] = async () =>
  permissionFrom(await Notifications.getPermissionsAsync());

export function createDeviceReminders(): Reminders {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    permission,

    async requestPermission() {
      // Android 13 shows no prompt until a channel exists.
      await ensureChannel();
      const current = await permission();
      if (current !== 'askable') return current;
      return permissionFrom(
        await Notifications.requestPermissionsAsync({
          ios: { allowAlert: true, allowSound: true },
        }),
      );
    },

    async scheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({
        habitId: identifier,
        title: content.title ?? '',
        time: String(content.data?.time),
      }));
    },

    async schedule({ habitId, title, time }) {
      await ensureChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: habitId,
        // The time rides along because each platform reports its triggers in its own shape.
        content: { title, body: t('reminders.body'), sound: true, data: { time } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DAILY,
          hour: +time.slice(0, 2),
          minute: +time.slice(3),
          channelId: CHANNEL_ID,
        },
      });
    },

    cancel: (habitId) => Notifications.cancelScheduledNotificationAsync(habitId),
    dismissShown: () => Notifications.dismissAllNotificationsAsync(),

    onTap(listener) {
      const report = (response: Notifications.NotificationResponse | null): void => {
        if (!response) return;
        // Otherwise a remount, as after a change of text size on Android, would replay the tap.
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      };
      report(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(report);
      return () => subscription.remove();
    },

    openSystemSettings: () => Linking.openSettings(),
  };
}
