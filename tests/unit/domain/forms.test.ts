import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { UTC } from '@/domain/datetime';
import { dreamFromForm, dreamToForm } from '@/domain/dreams/form';
import { moodFromForm, moodToForm } from '@/domain/mood/form';
import { allTags, withTyping } from '@/domain/tags';
import {
  ratingFromForm,
  taskFromForm,
  taskToForm,
  valueFromForm,
  valueToForm,
} from '@/domain/values/forms';

import { aDream, aMood, aRating, aTask, aValue } from '../../support/records';

const now = '2026-06-10T09:00:00+00:00';

describe('tags', () => {
  const none = { tags: [], typing: '' };

  test('end at a comma, and one stored with a comma stays whole', () => {
    expect(withTyping({ tags: ['a, b'], typing: '' }, 'Water,, 海、 old mother')).toEqual({
      tags: ['a, b', 'water', '海'],
      typing: 'old mother',
    });
  });

  test('come out the same whether typed or pasted', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...'aB ,')), (keys) => {
        const typed = keys.reduce((list, key) => withTyping(list, list.typing + key), none);
        expect(allTags(typed)).toEqual(allTags(withTyping(none, keys.join(''))));
        expect(allTags(typed)).toEqual(allTags({ tags: [], typing: keys.join('') }));
      }),
    );
  });
});

describe('limits of the editors', () => {
  const editors = {
    dream(fields, edits) {
      const stored = { dream: aDream(fields), elements: [], emotions: [] };
      return dreamFromForm({ ...dreamToForm(stored, ''), ...edits }, { id: 'd', now, stored });
    },
    value: (fields, edits) =>
      valueFromForm({ ...valueToForm(aValue(fields)), ...edits }, 'v', aValue(fields)),
    task(fields, edits) {
      const stored = aTask(aValue(), fields);
      return taskFromForm({ ...taskToForm(stored), ...edits }, 't', stored);
    },
    rating(fields, edits) {
      const opened = { score: 5, note: '', ...fields };
      return ratingFromForm({ ...opened, ...edits }, aRating(aValue(), '2026-06-10', 5), opened);
    },
  };

  test.each([
    ['dream', 'reflection'],
    ['value', 'description'],
    ['task', 'actionNote'],
    ['task', 'obstacle'],
    ['task', 'willingness'],
    ['rating', 'note'],
  ])("a %s's %s holds 10,000 characters, or as many as were stored", (editor, field) => {
    const text = (length) => ({ [field]: 'x'.repeat(length) });
    const problems = (stored, edits) => editors[editor](stored, edits).problems;
    expect(problems({}, text(10_000))).toBeUndefined();
    expect(problems({}, text(10_001))).toEqual({
      [field]: { kind: 'tooLong', limit: 10_000, length: 10_001 },
    });
    expect(problems(text(50_000), {})).toBeUndefined();
    expect(problems(text(50_000), text(49_999))).toBeUndefined();
    expect(problems(text(50_000), text(50_001))).toHaveProperty(field);
  });

  test('a trigger holds 100 characters, and a longer one that was stored stays', () => {
    const stored = aMood(now, 3, { triggers: ['x'.repeat(500)] });
    const save = (typing) =>
      moodFromForm(
        { ...moodToForm(stored, now), triggers: { tags: stored.triggers, typing } },
        { id: stored.id, now, zone: UTC, stored },
      );
    expect(save('y'.repeat(100)).valid.triggers.map(({ length }) => length)).toEqual([500, 100]);
    expect(save('y'.repeat(101)).problems).toEqual({
      triggers: { kind: 'tooLong', limit: 100, length: 101 },
    });
  });
});
