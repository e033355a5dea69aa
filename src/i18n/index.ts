import { createInstance } from 'i18next';

import { common } from './en/common';
import { data } from './en/data';
import { habits } from './en/habits';
import { journal } from './en/journal';

const translation = { ...common, ...habits, ...journal, ...data };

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
