import { isIsoDate, type IsoDate } from '../calendar';
import {
  dateOf,
  instantOf,
  isClockTime,
  stampShowing,
  timeOf,
  zoneOf,
  type ClockTime,
  type IsoDateTime,
  type Zone,
} from '../datetime';
import { triggerProblems, withProblems } from '../editorLimits';
import { check, type Checked } from '../records/problems';
import { moodEntrySchema } from '../records/schemas';
import type { MoodEntry } from '../records/types';
import type { Emotion } from '../records/vocabulary';
import { allTags, type TagList } from '../tags';
import { unlessBlank } from '../text';

export interface MoodForm {
  level: number | undefined;
  emotions: Emotion[];
  triggers: TagList;
  note: string;
  date: IsoDate;
  time: ClockTime;
}

export function moodToForm(entry: MoodEntry | undefined, begunAt: IsoDateTime): MoodForm {
  const timestamp = entry?.timestamp ?? begunAt;
  return {
    level: entry?.level,
    emotions: entry?.emotions ?? [],
    triggers: { tags: entry?.triggers ?? [], typing: '' },
    note: entry?.note ?? '',
    date: dateOf(timestamp),
    time: timeOf(timestamp),
  };
}

export interface MoodContext {
  id: string;
  now: IsoDateTime;
  zone: Zone;
  stored: MoodEntry | undefined;
  /** When a new entry was begun. */
  begunAt: IsoDateTime;
}

function timestampFor({ date, time }: MoodForm, original: IsoDateTime, zone: Zone): IsoDateTime {
  if (date !== dateOf(original)) return stampShowing(date, time, zone);
  // A new time on the same day still means the place where the entry was written.
  return time === timeOf(original) ? original : stampShowing(date, time, zoneOf(original, zone));
}

export function moodFromForm(form: MoodForm, context: MoodContext): Checked<MoodEntry> {
  if (!isIsoDate(form.date)) return { problems: { date: { kind: 'date' } } };
  if (!isClockTime(form.time)) return { problems: { time: { kind: 'time' } } };

  const { id, now, zone, stored, begunAt } = context;
  const original = stored?.timestamp ?? begunAt;
  const timestamp = timestampFor(form, original, zone);
  if (timestamp !== original && instantOf(timestamp, zone) > instantOf(now, zone)) {
    return { problems: { [form.date > dateOf(now) ? 'date' : 'time']: { kind: 'future' } } };
  }
  const triggers = allTags(form.triggers);
  return withProblems(
    check(moodEntrySchema, {
      ...stored,
      ...form,
      id,
      timestamp,
      triggers,
      note: unlessBlank(form.note),
    }),
    triggerProblems(triggers, stored?.triggers),
  );
}
