export const today = {
  add: {
    today: 'Add something',
    habits: 'Add habit',
    mood: 'Add mood',
    dreams: 'Add dream',
    values: 'Add value',
    task: 'Add task',
  },
  today: {
    greeting: {
      morning: 'Good morning',
      afternoon: 'Good afternoon',
      evening: 'Good evening',
      night: 'Good evening',
    },
    habitsMet: '{{met}} of {{total}} habits met',
    journal: 'Journal',
    logDream: "Log last night's dream",
    logMood: 'Log mood',
    lastMood: 'Last: {{level}}, {{day}} {{time}}',
    tasksDue: 'Tasks due today',
  },
  reminders: {
    channel: 'Habit reminders',
    body: 'Time to check in.',
    field: 'Reminder',
    time: 'Reminder time',
    needsDevice: 'Reminders need the phone or tablet app.',
    switchedOff: 'Reminders are switched off in Settings.',
    refusedTitle: 'Notifications are off',
    refusedBody:
      'The habit is saved without that reminder. Allow notifications in system settings, then set the time again.',
    blocked: 'Notifications are off for this app, so reminders cannot appear.',
    openSettings: 'Open system settings',
    failed: "Couldn't update your reminders. They will be set again when you next open the app.",
  },
} as const;
