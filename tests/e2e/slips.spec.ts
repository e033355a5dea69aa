import {
  button,
  chip,
  dialog,
  expect,
  exported,
  field,
  heading,
  listRow,
  openTab,
  pickFile,
  resize,
  row,
  start,
  test,
  withTimeHeld,
} from './app';
import { doubleTap, farEndOf, middleOf, tapTwice } from './fingers';
import { aBackup, aDream, aHabit, aLog, aMood, aTask, aValue, dailyLogs } from '../support/records';

const TODAY = '2026-06-10';
const [meditate, water] = [aHabit(), aHabit({ name: 'Water', target: 8 })];
const others = Array.from({ length: 20 }, (_, place) =>
  aHabit({ name: `Other ${place}`, target: 3 }),
);
const [health, craft] = [aValue(), aValue({ name: 'Craft', domain: 'work' })];
const journal = {
  habits: [meditate, water, ...others].map((habit, position) => ({ ...habit, position })),
  habitLogs: [...dailyLogs(meditate, '2026-06-01', 9), aLog(water, TODAY), aLog(water, TODAY)],
  dreams: [aDream()],
  moodEntries: [aMood(`${TODAY}T08:00:00+00:00`, 4)],
  values: [health, craft],
  tasks: ['Dentist', 'Optician'].map((title) => aTask(health, { title, dueDate: TODAY })),
};

const menuItem = (page, name) => page.getByRole('menuitem', { name });
const idsOf = (records) => records.map(({ id }) => id).sort();

/** The question is still there once the second tap has had its effect. */
async function backOutOf(page, question, way = 'Cancel') {
  await button(page.getByRole('dialog', { name: question }), way).click();
}

for (const viewport of [
  { width: 390, height: 844 },
  { width: 1180, height: 820 },
]) {
  test.describe(`at width ${viewport.width}, a second tap`, () => {
    test.use({ viewport, hasTouch: true });

    test('answers no question', async ({ page }) => {
      await start(page, { journal, path: `/habits/${meditate.id}` });
      async function slipOnDelete() {
        // The menu opens with its backdrop under the finger.
        await doubleTap(page, button(page, 'More actions'), { gap: 60 });
        await doubleTap(page, menuItem(page, 'Delete'), { gap: 280 });
      }
      await slipOnDelete();
      await backOutOf(page, /^Delete/);

      await openTab(page, 'Dreams');
      await listRow(page, 'The harbour').click();
      await slipOnDelete();
      await backOutOf(page, /^Delete/);

      await openTab(page, 'Mood');
      await doubleTap(page, listRow(page, 'Good'));
      await doubleTap(page, dialog(page).getByRole('button', { name: /^Delete/ }));
      await backOutOf(page, /^Delete/);
      await button(page, 'Cancel').click();

      await openTab(page, 'Values');
      await listRow(page, 'Health').first().click();
      for (const answer of ['Reassign to Craft', 'Drop the tasks']) {
        await slipOnDelete();
        await doubleTap(page, button(page, answer));
        await backOutOf(page, /^Delete/);
      }

      await page.goto('/settings');
      await pickFile(page, aBackup({ habits: [water] }));
      await doubleTap(page, button(page, 'Replace'));
      await button(page, 'Replace everything').click({ trial: true });

      const file = await exported(page);
      for (const list of Object.keys(journal))
        expect(idsOf(file[list])).toEqual(idsOf(journal[list]));
    });

    test('ticks, undoes and logs nothing more', async ({ page }) => {
      await start(page, { journal });
      await withTimeHeld(page, async () => {
        await chip(page, meditate).click();
        await tapTwice(page, button(page.getByTestId('toast'), 'Undo'));
      });
      // The first log brings a "+" to the chip's far end.
      await doubleTap(page, chip(page, others[0]), { at: await farEndOf(chip(page, others[0])) });
      await chip(page, water).click();
      await doubleTap(page, dialog(page).getByRole('button', { name: /^Undo/ }).first());
      await button(page, 'Close').click();
      await doubleTap(page, button(page, 'Add one to Water'), { gap: 60 });
      await doubleTap(page, button(page, 'Mark done: Dentist'));
      await expect(button(page, 'Mark done: Dentist')).toHaveCount(0);

      await doubleTap(page, page.getByTestId('day-2026-06-08'));
      await doubleTap(page, button(page, 'Mark all done'));
      await expect(page.getByTestId('day-progress')).toHaveText(/^22 of 22/);

      const { habitLogs, tasks } = await exported(page);
      expect(habitLogs.filter(({ date }) => date === '2026-06-08')).toHaveLength(22);
      const loggedToday = habitLogs.filter(({ date }) => date === TODAY).map((log) => log.habitId);
      expect(loggedToday.sort()).toEqual([others[0].id, water.id, water.id, water.id].sort());
      expect(tasks.filter(({ status }) => status === 'open')).toMatchObject([
        { title: 'Optician' },
      ]);
    });

    test('works nothing on the screen that comes next', async ({ page }) => {
      await page.clock.install({ time: new Date(`${TODAY}T09:00:00Z`) });
      await page.goto('/');
      await button(page, 'Next').click();
      await button(page, 'Next').click();
      await doubleTap(page, button(page, 'Get started'));
      await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Today');

      await openTab(page, 'Values');
      await button(page, 'Add value').click();
      await field(page, 'Name').fill('Health');
      await doubleTap(page, button(page, 'Save'), { at: await farEndOf(button(page, 'Save')) });
      await expect(heading(page, 'Health')).toBeVisible();
      await expect(dialog(page)).toHaveCount(0);
    });
  });
}

test.describe('on a tablet, a second tap', () => {
  test.use({ viewport: { width: 820, height: 1180 }, hasTouch: true });

  test('neither discards a form nor moves a slider', async ({ page }) => {
    await start(page, { journal, path: `/habits/${meditate.id}/edit` });
    await field(page, 'Name').fill('Changed');
    await row(page, water).click();
    await button(page, 'Discard').click({ trial: true });
    const discard = await button(page, 'Discard').boundingBox();
    await backOutOf(page, /^Discard/, 'Keep editing');
    await doubleTap(page, page.getByTestId('list-pane'), {
      at: { x: discard.x + 20, y: discard.y + 24 },
    });
    await backOutOf(page, /^Discard/, 'Keep editing');
    await expect(field(page, 'Name')).toHaveValue('Changed');

    await openTab(page, 'Values');
    await listRow(page, 'Health').first().click();
    await button(page, 'Rate alignment').click();
    const slider = page.getByRole('slider', { name: 'Alignment' });
    await slider.click({ trial: true });
    const [score, track] = [await slider.inputValue(), await slider.boundingBox()];
    await button(page, 'Cancel').click();
    // The dialog is centred, so the right window height brings its slider over the button.
    const { y } = await middleOf(button(page, 'Rate alignment'));
    await resize(page, 820, Math.round(1180 - 2 * (track.y + track.height / 2 - y)));
    await doubleTap(page, button(page, 'Rate alignment'), {
      at: { x: track.x + track.width - 10, y },
    });
    await expect(slider).toHaveValue(score);
  });
});
