import { press } from './steps';
import { aBackup } from '../../support/records';
import { button, pickFile } from '../app';

export const settings = {
  settings: ['/settings'],
  'import preview': [
    '/settings',
    (page) => pickFile(page, aBackup()),
    (page) => button(page, 'Replace').waitFor(),
  ],
  erase: ['/settings', press('Erase all data')],
};
