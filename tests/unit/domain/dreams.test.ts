import { describe, expect, test } from 'vitest';

import { headlineOf, summaryOf } from '@/domain/dreams/entries';
import { dreamFromForm, dreamToForm } from '@/domain/dreams/form';
import { dreamInsights, elementsSeenWith } from '@/domain/dreams/insights';
import { filterDreams, searchable } from '@/domain/dreams/search';
import { fold } from '@/domain/text';

import { aDream, anElement, anEmotion } from '../../support/records';

function entry({ labels = [], emotions = [], ...fields } = {}) {
  const dream = aDream(fields);
  return {
    dream,
    elements: labels.map((label) => anElement(dream, label)),
    emotions: emotions.map((emotion) => anEmotion(dream, emotion)),
  };
}

describe('insights', () => {
  const entries = [
    entry({ labels: ['water', 'water', 'zebra'], emotions: ['fear', 'fear'], lucid: true }),
    entry({ labels: ['water', 'école'], emotions: ['joy'], lucid: true }),
    entry({ labels: ['water', 'apple'], emotions: ['fear'], recurring: true }),
  ].map(summaryOf);

  test('need three dreams', () => {
    expect(dreamInsights(entries.slice(1))).toBeNull();
  });

  test('count dreams, not mentions, with ties in alphabetical order', () => {
    expect(dreamInsights(entries)).toEqual({
      dreams: 3,
      elements: [
        { label: 'water', count: 3 },
        ...['apple', 'école', 'zebra'].map((label) => ({ label, count: 1 })),
      ],
      emotions: [
        { label: 'fear', count: 2 },
        { label: 'joy', count: 1 },
      ],
      lucidPercent: 67,
      recurringPercent: 33,
    });
    expect(
      elementsSeenWith(entries, 'fear').map(({ label, count }) => `${label} ${count}`),
    ).toEqual(['water 2', 'apple 1', 'zebra 1']);
  });

  test('stop at ten elements', () => {
    expect(
      dreamInsights([...entries, summaryOf(entry({ labels: [...'abcdefghijkl'] }))]).elements,
    ).toHaveLength(10);
  });
});

describe('search', () => {
  const finds = (text, words) =>
    filterDreams([searchable(entry({ title: '', text }))], { words }).length === 1;

  test.each([
    ['The CAFÉ', 'cafe'],
    ['cafe\u0301', 'café'],
    ['ЁЛКА', 'елка'],
    ['Οδυσσεύς', 'ΟΔΥΣΣΕΥΣ'],
    ['Łódź', 'lodz'],
    ['Straße', 'STRASSE'],
    ['İstanbul', 'istanbul'],
    ['שָׁלוֹם', 'שלום'],
    ['مَاء', 'ماء'],
    ['100% sure', '0%'],
    ['mum’s', "mum's"],
    ['red old boat', 'boat red'],
  ])('finds %s by %s', (text, words) => expect(finds(text, words)).toBe(true));

  test.each([
    ['abc', 'a%c'],
    ['abc', 'a_c'],
    ['abc', '.*'],
    ['abc', "' OR 1=1"],
    ['한국', '하'],
  ])('does not find %s by %s', (text, words) => expect(finds(text, words)).toBe(false));

  test('folds each character alike, with or without an accented letter nearby', () => {
    const characters = Array.from({ length: 0x2100 }, (_, code) => String.fromCharCode(code));
    expect(characters.filter((one) => `${fold(one)} e` !== fold(`${one} É`))).toEqual([]);
  });

  test('combines with the tag and emotion filters', () => {
    const all = [
      entry({ labels: ['water'], emotions: ['fear'] }),
      entry({ labels: ['water'] }),
      entry({ emotions: ['fear'] }),
    ].map(searchable);
    expect(filterDreams(all, { words: 'harbour', tag: 'water', emotion: 'fear' })).toEqual([
      all[0].summary,
    ]);
  });
});

describe('the form', () => {
  const save = (fields, stored) =>
    dreamFromForm(
      { ...dreamToForm(stored, '2026-06-10'), ...fields },
      { id: 'd', stored, now: '2026-06-10T08:00', newId: () => 'part' },
    );

  test('needs a title or text', () => {
    expect(save({ title: '  ', text: '\n' }).problems).toEqual({ title: { kind: 'titleOrText' } });
    expect(save({ text: 'Only text' }).valid.dream.text).toBe('Only text');
  });

  test('includes a tag still being typed, once and in lower case', () => {
    const { elements } = save({
      title: 'x',
      symbol: { tags: ['water'], typing: ' WATER ' },
      person: { tags: [], typing: 'Mother' },
    }).valid;
    expect(elements.map(({ kind, label }) => [kind, label])).toEqual([
      ['person', 'mother'],
      ['symbol', 'water'],
    ]);
  });

  test('refuses a future date, unless the dream was stored with it', () => {
    expect(save({ title: 'x', date: '2026-06-11' }).problems).toEqual({ date: { kind: 'future' } });
    expect(save({ title: 'x' }, entry({ date: '2026-06-11' })).valid.dream.date).toBe('2026-06-11');
  });

  test('reports text over a limit, counted as string length', () => {
    expect(
      save({ title: '🌊'.repeat(41), place: { tags: [], typing: 'p'.repeat(41) } }).problems,
    ).toEqual({
      title: { kind: 'tooLong', limit: 80, length: 82 },
      place: { kind: 'tooLong', limit: 40, length: 41 },
    });
  });
});

test('a dream without a title goes by its opening, cut between characters', () => {
  expect(headlineOf({ title: '', text: '🌊'.repeat(70) })).toBe(`${'🌊'.repeat(60)}…`);
});
