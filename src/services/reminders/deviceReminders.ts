import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { isClockTime } from '@/domain/datetime';
import type { Ring } from '@/domain/reminders/triggers';
import { t } from '@/i18n';

import { CATEGORY_ID, CHANNEL_ID, requestFor, ringIn, triggerIn } from './notifications';
import type { ReminderPermission, Reminders } from './types';

const DONE_ACTION = 'done';

/** Android also lists the summary under which it groups our notifications. */
const isOurs = ({ time }: Ring): boolean => isClockTime(time);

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

async function ensureDoneAction(): Promise<void> {
  await Notifications.setNotificationCategoryAsync(CATEGORY_ID, [
    {
      identifier: DONE_ACTION,
      buttonTitle: t('reminders.done'),
      // An app that is not running would never hear of the press otherwise.
      options: { opensAppToForeground: true },
    },
  ]);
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
    ringsLate: Platform.OS === 'android',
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

    scheduled: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(triggerIn),

    async schedule(triggers) {
      await ensureChannel();
      await ensureDoneAction();
      for (const trigger of triggers)
        await Notifications.scheduleNotificationAsync(requestFor(trigger));
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    shown: async () =>
      (await Notifications.getPresentedNotificationsAsync()).map(ringIn).filter(isOurs),
    dismiss: (id) => Notifications.dismissNotificationAsync(id),
    dismissShown: () => Notifications.dismissAllNotificationsAsync(),

    onTap(listener) {
      const report = (response: Notifications.NotificationResponse | null): void => {
        if (!response) return;
        // Otherwise a remount, as after a change of text size on Android, would replay the tap.
        Notifications.clearLastNotificationResponse();
        const ring = ringIn(response.notification);
        if (isOurs(ring))
          listener(ring, response.actionIdentifier === DONE_ACTION ? 'done' : 'open');
      };
      report(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(report);
      return () => subscription.remove();
    },

    openSystemSettings: () => Linking.openSettings(),
  };
}
