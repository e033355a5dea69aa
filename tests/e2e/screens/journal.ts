import { chooseFromMenu, listRow } from '../app';
import { seeded } from './fullJournal';
import { press } from './steps';

const valuePath = `/values/${seeded.values[0].id}`;

export const journal = {
  dreams: ['/dreams'],
  'dream filter': ['/dreams', press('Filter dreams')],
  dream: [`/dreams/${seeded.dreams.at(-4).id}`],
  'dream editor': [`/dreams/${seeded.dreams.at(-4).id}/edit`],
  insights: ['/dreams/insights'],
  mood: ['/mood'],
  'mood history': ['/mood/history', (page) => page.getByRole('radio', { name: 'Month' }).click()],
  'mood log': ['/mood', (page) => listRow(page, /·/).first().click()],
  values: ['/values'],
  value: [valuePath],
  rating: [valuePath, press('Rate alignment')],
  'value in use': [
    valuePath,
    (page) => chooseFromMenu(page, 'Delete'),
    (page) => page.getByRole('button', { name: /^Drop the task/ }).click(),
  ],
  'value editor': ['/values/new', press('Save')],
  'task editor': [`/values/tasks/${seeded.tasks.at(-1).id}`],
};
