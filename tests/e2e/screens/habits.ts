import { field } from '../app';
import { press } from './steps';

export const habits = {
  'day log': ['/today', (page) => page.getByTestId('habit-chip-extreme').click()],
  'day log with a unit': ['/habits/habit-1', press("Open the day's log"), press('Previous day')],
  habits: ['/habits'],
  break: ['/habits', press('Take a break'), press('Select all')],
  rest: [
    '/habits/habit-1',
    (page) =>
      page
        .getByRole('button', { name: /, \d days?$/ })
        .first()
        .click(),
  ],
  reorder: ['/habits', press('Reorder habits')],
  'habit menu': ['/habits/extreme', press('More actions')],
  'habit editor': ['/habits/habit-1/edit', (page) => field(page, 'Target per day').fill('9')],
  question: [
    '/habits/habit-1/edit',
    (page) => page.getByRole('radio', { name: 'Weekly' }).click(),
    press('Save'),
  ],
};
