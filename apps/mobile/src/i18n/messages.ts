// Hermes has no Intl.PluralRules, and without it i18next reduces Irish's five plural forms to two.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/ga.js';
import type { Language } from '@tune-tracker/core/api/accounts.ts';
import { createInstance, type TFunction } from 'i18next';
import { ENGLISH_TABLE } from './english-table.ts';
import { IRISH_TABLE } from './irish-table.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ENGLISH_TABLE };
  }
}

export type FormatMessage = TFunction;

const i18n = createInstance();
void i18n.init({
  resources: { en: { translation: ENGLISH_TABLE }, ga: { translation: IRISH_TABLE } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

export function createMessageFormatter(language: Language): FormatMessage {
  return i18n.getFixedT(language);
}
