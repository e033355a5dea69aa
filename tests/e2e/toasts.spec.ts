import {
  button,
  chip,
  chooseFromMenu,
  dialog,
  expect,
  exported,
  heading,
  resize,
  row,
  start,
  test,
  withTimeHeld,
} from './app';
import { middleOf } from './fingers';
import { aHabit, aLog, dailyLogs } from '../support/records';

const TODAY = '2026-06-10';
const habits = Array.from({ length: 14 }, (_, position) =>
  aHabit({ name: `Habit ${position}`, position }),
);
const [first, second] = habits;
const toast = (page) => page.getByTestId('toast');
const loggedOn = ({ habitLogs }, day) =>
  habitLogs
    .filter(({ date }) => date === day)
    .map(({ habitId }) => habitId)
    .sort();

for (const [reducedMotion, bursts] of [
  ['no-preference', 1],
  ['reduce', 0],
]) {
  test(`with motion "${reducedMotion}" a toast leaves by itself, or at a tap that reaches nothing else`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    const habitLogs = [first, second].flatMap((habit) => dailyLogs(habit, '2026-06-08', 2));
    await start(page, { journal: { habits, habitLogs } });
    const celebration = page.getByRole('status').getByTestId('celebration');
    await withTimeHeld(page, async () => {
      await chip(page, first).click();
      await expect(celebration).toContainText('3-day streak!Habit 0 · next stop 7');
      await expect(page.getByTestId('confetti')).toHaveCount(bursts);
      await page.clock.fastForward(6000);
      await expect(celebration).toHaveCount(0);

      for (const [habit, shown] of [
        [second, celebration],
        [habits[2], toast(page)],
      ]) {
        await chip(page, habit).click();
        await shown.click({ position: { x: 100, y: 26 } });
        await expect(shown).toHaveCount(0);
      }
    });
    expect(loggedOn(await exported(page), TODAY)).toEqual(
      [first.id, second.id, habits[2].id].sort(),
    );
  });
}

test('ticking a week quickly, row by row, never meets a toast', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await start(page, { journal: { habits }, path: '/habits/week' });
  const cells = page.getByRole('button', { name: /^Habit \d+, Tuesday/ });
  await cells.first().waitFor();
  const places = await cells.evaluateAll((all) =>
    all.map((cell) => cell.getBoundingClientRect()).filter(({ bottom }) => bottom < innerHeight),
  );
  expect(places.at(-1).y).toBeGreaterThan(680);

  await withTimeHeld(page, async () => {
    for (const [place, { x, y, width, height }] of places.entries()) {
      await page.mouse.click(x + width / 2, y + height / 2);
      await toast(page).getByText(`Habit ${place}`).waitFor();
      await page.clock.runFor(100);
      const { y: toastY } = await middleOf(toast(page));
      expect(Math.abs(toastY - y)).toBeGreaterThan(120);
    }
  });
  expect(loggedOn(await exported(page), '2026-06-09')).toHaveLength(places.length);
});

test("a toast keeps off a sheet's title, and goes once it is untrue", async ({ page }) => {
  const water = aHabit({ name: 'Water', target: 30 });
  const habitLogs = Array.from({ length: 20 }, () => aLog(water, TODAY));
  await start(page, { journal: { habits: [water], habitLogs } });
  await chip(page, water).click();
  await dialog(page).getByRole('button', { name: /^Undo/ }).first().waitFor();
  for (const size of [
    [390, 844],
    [844, 390],
  ]) {
    await resize(page, ...size);
    await withTimeHeld(page, async () => {
      await dialog(page).getByRole('button', { name: /^Add/ }).click();
      await toast(page).waitFor();
      await page.clock.runFor(500);
      const title = await heading(dialog(page), 'Water').boundingBox();
      const { y, height } = await toast(page).boundingBox();
      expect(y >= title.y + title.height || y + height <= title.y).toBe(true);
      await button(toast(page), 'Undo').click();
    });
  }

  await page.goto(`/habits/${water.id}`);
  await heading(page, 'Water').waitFor();
  await withTimeHeld(page, async () => {
    await chooseFromMenu(page, 'Archive');
    await button(page, 'Archived (1)').click();
    await row(page, water).click();
    await expect(toast(page)).toContainText('archived');
    await button(page, 'Restore').click();
    await expect(toast(page).filter({ hasText: 'archived' })).toHaveCount(0);
  });
});
