export const data = {
  intro: {
    skip: 'Skip',
    next: 'Next',
    start: 'Get started',
    page: 'Card {{page}} of {{pages}}',
    habits: {
      title: 'One tap a day',
      body: 'Tick off daily, weekly and monthly habits, and watch your streaks grow.',
    },
    journal: {
      title: 'Notice your patterns',
      body: 'Write down dreams, log your mood, and see how your days match what matters to you.',
    },
    privacy: {
      title: 'Yours alone',
      body: 'There is no account and no server. Your journal stays on this device until you export it.',
    },
  },
  failure: {
    crashTitle: 'Something went wrong',
    crashBody: 'Everything you saved is still on this device.',
    openTitle: "Couldn't open your journal",
    openBody: 'Nothing has been changed or deleted.',
    openElsewhere: 'It is open in another tab. Close that tab, then try again.',
    newerRelease:
      'It was saved by a newer version of this app, and has been left untouched. Update the app to open it.',
  },
  trouble: {
    full: '{{message}}. Storage is full: free some space first.',
    damaged: 'That failed because your journal is damaged. Settings can export or restore it.',
  },
  settings: {
    title: 'Settings',
    preferences: 'Preferences',
    weekStart: 'Week starts on',
    weekStarts: { mon: 'Monday', sun: 'Sunday' },
    theme: 'Theme',
    themes: { system: 'System', light: 'Light', dark: 'Dark' },
    reminders: 'Reminders',
    data: 'Your data',
    privacy:
      'There is no account and no server. Your journal leaves this device only when you export it.',
  },
  exporting: {
    button: 'Export data',
    note: 'This file is your only backup, and it is not encrypted. Keep it somewhere safe.',
    working: 'Preparing your export',
    cardTitle: 'Time for a backup',
    cardBody: 'Your changes since {{day}} are only on this device.',
    putOff: 'Not now',
    sharingFailed:
      "Couldn't open the share sheet. The file stays in the app's cache until the next launch; try again.",
    writingFailed:
      "Couldn't write the export file. Check that the device has free space, then try again.",
  },
  importing: {
    button: 'Import data',
    note: 'You see what is in the file before anything changes.',
    checking: 'Checking the file',
    working: 'Importing',
    title: 'Import this file?',
    exported: 'Exported {{day}} at {{time}}',
    onDevice: 'On device',
    inFile: 'In file',
    size: '{{size, number}}',
    sizesSpoken: '{{list}}: {{onDevice}} on device, {{inFile}} in file',
    lists: {
      habits: 'Habits',
      habitLogs: 'Habit logs',
      dreams: 'Dreams',
      moodEntries: 'Moods',
      values: 'Values',
      alignmentRatings: 'Ratings',
      tasks: 'Tasks',
    },
    merge: 'Merge',
    mergeNote:
      'Merging adds {{added}} and updates {{updated, number}}. The later edit of each record wins, and records deleted since the export come back.',
    records_one: '{{count}} record',
    records_other: '{{count, number}} records',
    streaksFall: 'Merging would shorten these streaks:',
    replace: 'Replace',
    replaceNote: 'Replacing deletes everything on this device and keeps only what is in the file.',
    exportFirst: 'Export first',
    done: {
      replace: 'Import finished. Your journal now matches the file.',
      merge: 'Import finished. The file is merged into your journal.',
    },
  },
  erasing: {
    button: 'Erase all data',
    title: 'Erase all data?',
    body: 'Every habit, log, dream, mood, value and task on this device will be deleted. This cannot be undone.',
    word: 'DELETE',
    field: 'Type {{word}} to confirm',
    confirm: 'Erase',
    working: 'Erasing',
    erased: 'All data erased.',
    leftovers:
      'Your records are erased, but traces may remain in storage. Free some space and erase again.',
  },
} as const;
