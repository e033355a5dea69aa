// Builders for valid records. Each takes only the fields that a test cares about.
import { addDays } from './plainHabitRules';

const STAMP = '2026-01-01T08:00:00+00:00';
let lastId = 0;
const nextId = (kind) => `${kind}-${++lastId}`;

export const aHabit = (fields = {}) => ({
  id: nextId('habit'),
  name: 'Meditate',
  icon: 'leaf',
  color: '#3F7A3A',
  period: 'daily',
  target: 1,
  archived: false,
  createdAt: STAMP,
  ...fields,
});

export const aLog = (habit, date, fields = {}) => ({
  id: nextId('log'),
  habitId: habit.id,
  date,
  count: 1,
  createdAt: `${date}T08:00:00+00:00`,
  ...fields,
});

/** One log a day, for `days` days from `first`. */
export const dailyLogs = (habit, first, days) =>
  Array.from({ length: days }, (_, step) => aLog(habit, addDays(first, step)));

export const aRest = (habit, from, until) => ({
  id: nextId('rest'),
  habitId: habit.id,
  from,
  until,
});

export const aNote = (habit, date, text) => ({
  id: nextId('note'),
  habitId: habit.id,
  date,
  text,
  updatedAt: STAMP,
});

export const aDream = (fields = {}) => ({
  id: nextId('dream'),
  date: '2026-06-10',
  title: 'The harbour',
  text: 'Boats everywhere.',
  vividness: 3,
  lucid: false,
  recurring: false,
  createdAt: STAMP,
  updatedAt: STAMP,
  ...fields,
});

export const anElement = (dream, label, kind = 'symbol') => ({
  id: nextId('element'),
  dreamId: dream.id,
  kind,
  label,
});

export const anEmotion = (dream, emotion, intensity = 3) => ({
  id: nextId('emotion'),
  dreamId: dream.id,
  emotion,
  intensity,
});

export const aMood = (timestamp, level, fields = {}) => ({
  id: nextId('mood'),
  timestamp,
  level,
  emotions: [],
  triggers: [],
  ...fields,
});

export const aValue = (fields = {}) => ({
  id: nextId('value'),
  name: 'Health',
  domain: 'health',
  importance: 9,
  archived: false,
  ...fields,
});

export const aRating = (value, date, score, fields = {}) => ({
  id: nextId('rating'),
  valueId: value.id,
  date,
  score,
  ...fields,
});

export const aTask = (value, fields = {}) => ({
  id: nextId('task'),
  valueId: value.id,
  title: 'Book the dentist',
  status: 'open',
  ...fields,
});

export const aJournal = ({ settings = {}, ...lists } = {}) => ({
  settings: {
    weekStart: 'mon',
    remindersEnabled: true,
    theme: 'system',
    onboarded: true,
    ...settings,
  },
  values: [],
  alignmentRatings: [],
  tasks: [],
  habits: [],
  habitLogs: [],
  habitRests: [],
  habitNotes: [],
  dreams: [],
  dreamElements: [],
  dreamEmotions: [],
  moodEntries: [],
  ...lists,
});

export const aBackup = (contents = {}) => ({
  version: 2,
  exportedAt: STAMP,
  ...aJournal(contents),
});
