import { describe, expect, test } from 'vitest';

import { heatmapGrid, weeksThatFit } from '@/components/charts/heatmapGrid';
import { layoutFor } from '@/components/layout/windowLayout';
import { toDay } from '@/domain/calendar';
import { t } from '@/i18n';
import { daySpan, monthSpan } from '@/i18n/dates';
import { GRADIENT, GRADIENT_ACCENT, HABIT_COLORS, habitColorIn, PALETTES } from '@/theme/colors';

import { startOnStandIns } from '../../support/standIns';

describe('strings', () => {
  test.each(['{{next}}', '$t(common.save)', '$& $1 $$', '<b>&amp;</b>', '{{name}}', '{{- next}}'])(
    "a user's %s stays text",
    (name) => {
      expect(t('celebration.nextStop', { name, next: 7 })).toBe(`${name} · next stop 7`);
    },
  );

  test('plurals are right', () => {
    expect([0, 1, 2].map((count) => t('habits.length.weekly', { count }))).toEqual([
      '0 weeks',
      '1 week',
      '2 weeks',
    ]);
    expect(t('habits.deleteBody', { count: 28_000 })).toContain('28,000 logs go');
  });

  test('a span names each year that is not obvious', async () => {
    await startOnStandIns();
    const range = (first, last) => ({ first: toDay(first), last: toDay(last) });
    const today = toDay('2027-01-06');
    expect(daySpan(range('2026-05-04', '2026-08-23'), today)).toBe('4 May – 23 Aug 2026');
    expect(daySpan(range('2026-12-28', '2027-01-03'), today)).toBe('28 Dec 2026 – 3 Jan');
    expect(monthSpan(range('2020-01-06', '2020-03-29'))).toBe('Jan – Mar 2020');
  });
});

test.each([
  [719, 1000, 1, { isSplit: false, hasRail: false }],
  [720, 1000, 1, { isSplit: true, hasRail: false, listWidth: 300 }],
  [999, 700, 1, { isSplit: true, hasRail: false, listWidth: 340 }],
  [1000, 700, 1, { isSplit: true, hasRail: true, listWidth: 350 }],
  [1920, 1080, 1, { listWidth: 400 }],
  [844, 499, 1, { isSplit: false }],
  [820, 1180, 2, { isSplit: false }],
  [1366, 1024, 2, { isSplit: true }],
])('a %i × %i window at text scale %i', (width, height, textScale, layout) => {
  expect(layoutFor({ width, height, textScale, sideInsets: 0 })).toMatchObject(layout);
});

test.each([254, 324, 680, 1200])(
  'a heatmap %i wide fills it with cells of one size, each found by its centre',
  (width) => {
    const grid = heatmapGrid(width);
    const cells = Array.from({ length: weeksThatFit(width) * 7 }, (_, place) => grid.cell(place));
    expect(cells.at(-1).x + cells.at(-1).width).toBeCloseTo(width);
    expect(grid.pitch).toBeLessThan(27);
    expect(
      cells.map(({ x, y, width: side }) => grid.placeAt({ x: x + side / 2, y: y + side / 2 })),
    ).toEqual(cells.map((_, place) => place));
  },
);

describe.each(['light', 'dark'])('the %s theme', (scheme) => {
  const colors = PALETTES[scheme];
  const luminance = (hex) =>
    [0.2126, 0.7152, 0.0722].reduce((total, weight, place) => {
      const channel = parseInt(hex.slice(1 + 2 * place, 3 + 2 * place), 16) / 255;
      return (
        total + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
      );
    }, 0);
  const contrast = (a, b) =>
    (Math.max(luminance(a), luminance(b)) + 0.05) / (Math.min(luminance(a), luminance(b)) + 0.05);

  test('keeps text at 4.5 to 1, on gradients too', () => {
    const pairs = [
      ...['text', 'secondary', 'accent', 'danger'].flatMap((role) =>
        [colors.page, colors.card, colors.bar].map((ground) => [colors[role], ground]),
      ),
      ...GRADIENT.flatMap((ground) => [
        [colors.onGradient, ground],
        [GRADIENT_ACCENT, ground],
      ]),
    ];
    expect(pairs.filter(([text, ground]) => contrast(text, ground) < 4.5)).toEqual([]);
  });

  test("shows a stored colour's partner, and any other colour as it is", () => {
    expect(habitColorIn(scheme, '#b5432e')).toBe(HABIT_COLORS.red[scheme]);
    expect(habitColorIn(scheme, '#123')).toBe('#123');
  });
});
