import { press } from './steps';

export const today = {
  today: ['/today'],
  'add menu': ['/today', press('Add something')],
};
