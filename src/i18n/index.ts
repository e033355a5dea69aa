import { createInstance } from 'i18next';

import { common } from './en/common';
import { data } from './en/data';
import { dates } from './en/dates';
import { forms } from './en/forms';
import { habits } from './en/habits';
import { journal } from './en/journal';
import { moving } from './en/moving';
import { problems } from './en/problems';
import { review } from './en/review';
import { today } from './en/today';

const translation = {
  ...common,
  ...data,
  ...dates,
  ...forms,
  ...habits,
  ...journal,
  ...moving,
  ...problems,
  ...review,
  ...today,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // Strings are drawn as text, never as markup.
  interpolation: { escapeValue: false },
});

export const t = i18n.t;
