/** The usual names of each column, as `headingKey` gives them, the likeliest first. */
export const HEADINGS = {
  date: [
    'date',
    'calendardate',
    'entrydate',
    'logdate',
    'datetime',
    'timestamp',
    'completedat',
    'day',
    'when',
  ],
  habit: ['habit', 'habitname', 'habits', 'name', 'activity', 'task', 'title'],
  value: ['value', 'count', 'amount', 'quantity', 'done', 'completed', 'status', 'result'],
  note: ['note', 'notes', 'commenttext', 'comment', 'comments', 'memo'],
  rest: ['rest'],
  period: ['period'],
  target: ['target'],
  unit: ['unit'],
} as const;

/** Columns that people keep beside their habits in a wide table. */
export const NOT_HABITS: readonly string[] = [
  ...HEADINGS.note,
  'day',
  'weekday',
  'week',
  'month',
  'year',
  'total',
];
