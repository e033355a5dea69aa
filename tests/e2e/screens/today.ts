import { press } from './steps';

export const today = {
  today: ['/today'],
  'an earlier day': ['/today', (page) => page.getByTestId('day-2026-06-06').click()],
  'due tasks': ['/today/tasks'],
  'add menu': ['/today', press('Add something')],
};
