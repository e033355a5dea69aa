// How a trigger is written as a notification request, and read back from one.
import {
  SchedulableTriggerInputTypes,
  type Notification,
  type NotificationRequest,
  type NotificationRequestInput,
  type SchedulableNotificationTriggerInput,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { Ring, Trigger } from '@/domain/reminders/triggers';
import { t } from '@/i18n';

export const CHANNEL_ID = 'habit-reminders';
/** The library warns against ":" and "-" in a category's name. */
export const CATEGORY_ID = 'habitReminder';

/** iOS throws at a date that has passed, and Android drops it. */
const SOONEST_MS = 3000;

function timingOf({ day, time, at }: Trigger): SchedulableNotificationTriggerInput {
  const { DAILY, DATE } = SchedulableTriggerInputTypes;
  return day === undefined
    ? { type: DAILY, hour: +time.slice(0, 2), minute: +time.slice(3), channelId: CHANNEL_ID }
    : { type: DATE, date: Math.max(at, Date.now() + SOONEST_MS), channelId: CHANNEL_ID };
}

export function requestFor(trigger: Trigger): NotificationRequestInput {
  // The rest rides along as data, because each platform reports its triggers in its own shape.
  const { id, title, ...data } = trigger;
  const body = t(trigger.isLast ? 'reminders.lastBody' : 'reminders.body');
  return {
    identifier: id,
    content: { title, body, sound: true, categoryIdentifier: CATEGORY_ID, data },
    trigger: timingOf(trigger),
  };
}

export function triggerIn({ identifier: id, content }: NotificationRequest): Trigger {
  // A trigger that release 1.0.0 left on the device carries only its time.
  return { id, habitId: id, title: content.title ?? '', time: '', at: 0, ...content.data };
}

export function ringIn({ request, date }: Notification): Ring {
  // iOS counts this date in seconds.
  return { ...triggerIn(request), shownAt: Platform.OS === 'ios' ? date * 1000 : date };
}
