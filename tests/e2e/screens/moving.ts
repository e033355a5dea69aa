import { button, pickFile } from '../app';

const previewOf = (name) => [
  '/settings',
  (page) => pickFile(page, `tests/fixtures/imports/${name}`),
  (page) => button(page, 'Merge').waitFor(),
];

export const moving = {
  'tracker preview': previewOf('loop-new.zip'),
};
