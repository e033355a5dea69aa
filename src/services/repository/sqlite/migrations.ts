import { StorageError } from '../errors';
import { inTransaction, queryResult, type Connection } from './connection';

const VERSION_1 = `
CREATE TABLE settings (
  id TEXT PRIMARY KEY CHECK (id = 'settings'),
  weekStart TEXT NOT NULL CHECK (weekStart IN ('mon', 'sun')),
  remindersEnabled INTEGER NOT NULL CHECK (remindersEnabled IN (0, 1)),
  theme TEXT NOT NULL CHECK (theme IN ('system', 'light', 'dark')),
  onboarded INTEGER NOT NULL CHECK (onboarded IN (0, 1))
) STRICT;

CREATE TABLE "values" (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> '' AND length(name) <= 40),
  domain TEXT NOT NULL CHECK (domain IN
    ('relationships', 'work', 'health', 'growth', 'leisure', 'community', 'spirituality', 'other')),
  description TEXT,
  importance INTEGER NOT NULL CHECK (importance BETWEEN 1 AND 10),
  archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
  updatedAt TEXT
) STRICT;

CREATE TABLE alignmentRatings (
  id TEXT PRIMARY KEY,
  valueId TEXT NOT NULL REFERENCES "values" ON DELETE CASCADE,
  date TEXT NOT NULL CHECK (length(date) = 10),
  score INTEGER NOT NULL CHECK (score BETWEEN 1 AND 10),
  note TEXT,
  updatedAt TEXT
) STRICT;
CREATE INDEX alignmentRatingsByValue ON alignmentRatings (valueId, date);

CREATE TABLE tasks (
  id TEXT PRIMARY KEY,
  valueId TEXT NOT NULL REFERENCES "values" ON DELETE CASCADE,
  title TEXT NOT NULL CHECK (title <> '' AND length(title) <= 100),
  dueDate TEXT CHECK (length(dueDate) = 10),
  actionNote TEXT,
  obstacle TEXT,
  willingness TEXT,
  status TEXT NOT NULL CHECK (status IN ('open', 'done', 'dropped')),
  completedAt TEXT,
  updatedAt TEXT
) STRICT;
CREATE INDEX tasksByValue ON tasks (valueId, status);
CREATE INDEX tasksByStatus ON tasks (status);

CREATE TABLE habits (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> '' AND length(name) <= 50),
  icon TEXT NOT NULL,
  color TEXT NOT NULL,
  period TEXT NOT NULL CHECK (period IN ('daily', 'weekly', 'monthly')),
  target INTEGER NOT NULL CHECK (target BETWEEN 1 AND 31),
  valueId TEXT REFERENCES "values" ON DELETE SET NULL,
  reminderTime TEXT CHECK (length(reminderTime) = 5),
  archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
  createdAt TEXT NOT NULL,
  updatedAt TEXT,
  position INTEGER,
  pastTargets TEXT CHECK (json_type(pastTargets) = 'array')
) STRICT;

CREATE TABLE habitLogs (
  id TEXT PRIMARY KEY,
  habitId TEXT NOT NULL REFERENCES habits ON DELETE CASCADE,
  date TEXT NOT NULL CHECK (length(date) = 10),
  count INTEGER NOT NULL CHECK (count >= 1),
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX habitLogsByDay ON habitLogs (habitId, date, count);

CREATE TABLE dayCounts (
  habitId TEXT NOT NULL REFERENCES habits ON DELETE CASCADE,
  year INTEGER NOT NULL,
  counts TEXT NOT NULL,
  PRIMARY KEY (habitId, year)
) STRICT;

CREATE TABLE dreams (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL CHECK (length(date) = 10),
  title TEXT NOT NULL CHECK (length(title) <= 80),
  text TEXT NOT NULL CHECK (length(text) <= 10000),
  vividness INTEGER NOT NULL CHECK (vividness BETWEEN 1 AND 5),
  lucid INTEGER NOT NULL CHECK (lucid IN (0, 1)),
  recurring INTEGER NOT NULL CHECK (recurring IN (0, 1)),
  reflection TEXT,
  createdAt TEXT NOT NULL,
  updatedAt TEXT,
  CHECK (title <> '' OR text <> '')
) STRICT;
CREATE INDEX dreamsByDate ON dreams (date, createdAt);

CREATE TABLE dreamElements (
  id TEXT PRIMARY KEY,
  dreamId TEXT NOT NULL REFERENCES dreams ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('person', 'place', 'object', 'symbol')),
  label TEXT NOT NULL CHECK (label <> '' AND length(label) <= 40)
) STRICT;
CREATE INDEX dreamElementsByDream ON dreamElements (dreamId);

CREATE TABLE dreamEmotions (
  id TEXT PRIMARY KEY,
  dreamId TEXT NOT NULL REFERENCES dreams ON DELETE CASCADE,
  emotion TEXT NOT NULL CHECK (emotion IN
    ('joy', 'fear', 'sadness', 'anger', 'surprise', 'calm', 'shame', 'love', 'confusion')),
  intensity INTEGER NOT NULL CHECK (intensity BETWEEN 1 AND 5)
) STRICT;
CREATE INDEX dreamEmotionsByDream ON dreamEmotions (dreamId);

CREATE TABLE dreamDrafts (
  id TEXT PRIMARY KEY,
  form TEXT NOT NULL
) STRICT;

CREATE TABLE moodEntries (
  id TEXT PRIMARY KEY,
  timestamp TEXT NOT NULL,
  level INTEGER NOT NULL CHECK (level BETWEEN 1 AND 5),
  emotions TEXT NOT NULL CHECK (json_type(emotions) = 'array'),
  triggers TEXT NOT NULL CHECK (json_type(triggers) = 'array'),
  note TEXT CHECK (length(note) <= 1000),
  updatedAt TEXT
) STRICT;
CREATE INDEX moodEntriesByTime ON moodEntries (timestamp);
`;

const VERSION_2 = `
ALTER TABLE settings ADD COLUMN missDismissedOn TEXT;
ALTER TABLE settings ADD COLUMN lastExportAt TEXT;
ALTER TABLE settings ADD COLUMN unexportedSince TEXT;
ALTER TABLE settings ADD COLUMN exportPutOffOn TEXT;

DROP INDEX tasksByStatus;
CREATE INDEX tasksByDueDate ON tasks (status, dueDate);

ALTER TABLE habits ADD COLUMN unit TEXT CHECK (length(unit) <= 12);
ALTER TABLE habits ADD COLUMN weekdays TEXT CHECK (json_array_length(weekdays) > 0);
ALTER TABLE habits ADD COLUMN quietWhenDone INTEGER CHECK (quietWhenDone IN (0, 1));

CREATE TABLE habitRests (
  id TEXT PRIMARY KEY,
  habitId TEXT NOT NULL REFERENCES habits ON DELETE CASCADE,
  "from" TEXT NOT NULL CHECK (length("from") = 10),
  until TEXT CHECK (length(until) = 10 AND until >= "from"),
  updatedAt TEXT,
  fieldStamps TEXT
) STRICT;
CREATE INDEX habitRestsByHabit ON habitRests (habitId);

CREATE TABLE habitNotes (
  id TEXT PRIMARY KEY,
  habitId TEXT NOT NULL REFERENCES habits ON DELETE CASCADE,
  date TEXT NOT NULL CHECK (length(date) = 10),
  text TEXT NOT NULL CHECK (text <> '' AND length(text) <= 1000),
  updatedAt TEXT,
  fieldStamps TEXT
) STRICT;
CREATE INDEX habitNotesByDay ON habitNotes (habitId, date);

ALTER TABLE "values" ADD COLUMN fieldStamps TEXT;
ALTER TABLE alignmentRatings ADD COLUMN fieldStamps TEXT;
ALTER TABLE tasks ADD COLUMN fieldStamps TEXT;
ALTER TABLE habits ADD COLUMN fieldStamps TEXT;
ALTER TABLE dreams ADD COLUMN fieldStamps TEXT;
ALTER TABLE moodEntries ADD COLUMN fieldStamps TEXT;

CREATE TABLE removedLogs (id TEXT PRIMARY KEY) STRICT;
CREATE TABLE removedRests (id TEXT PRIMARY KEY) STRICT;
CREATE TABLE removedNotes (id TEXT PRIMARY KEY) STRICT;

CREATE TABLE settledDays (
  id TEXT PRIMARY KEY,
  habitId TEXT NOT NULL REFERENCES habits ON DELETE CASCADE,
  date TEXT NOT NULL CHECK (length(date) = 10),
  round INTEGER NOT NULL,
  kept TEXT NOT NULL CHECK (json_array_length(kept) > 0),
  dropped TEXT NOT NULL CHECK (json_array_length(dropped) > 0)
) STRICT;
CREATE INDEX settledDaysByHabit ON settledDays (habitId);
`;

/** Entry `n` takes a database from version `n` to `n + 1`. A released entry never changes. */
export const MIGRATIONS: readonly string[] = [VERSION_1, VERSION_2];

// No release will count further, so a higher version is a damaged header.
const LAST_PLAUSIBLE_VERSION = 50;

export async function migrate(
  connection: Connection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const version = await queryResult<number>(
    connection,
    'SELECT user_version AS result FROM pragma_user_version',
  );
  if (version < 0 || version > LAST_PLAUSIBLE_VERSION) throw new StorageError('damaged');
  if (version > migrations.length) throw new StorageError('newerRelease');
  if (version === migrations.length) return;
  await inTransaction(connection, async () => {
    for (const migration of migrations.slice(version)) await connection.execAsync(migration);
    await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}
