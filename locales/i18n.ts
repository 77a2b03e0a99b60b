// Hermes has no Intl.PluralRules, which i18next needs.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from '@/locales/en';
import { es } from '@/locales/es';
import { fr } from '@/locales/fr';
import { DEFAULT_LANGUAGE, isLanguage, type Language } from '@/locales/languages';
import type { KeyValueStorage } from '@/services/services';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

const LANGUAGE_STORAGE_KEY = 'language';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en, fr, es },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Activates the stored language, or else the first supported one of `deviceLocales`. */
export async function restoreLanguage(
  storage: KeyValueStorage,
  deviceLocales: readonly string[],
): Promise<void> {
  const storedLanguage = await storage.getItem(LANGUAGE_STORAGE_KEY);
  const candidates = [storedLanguage, ...deviceLocales.map((locale) => locale.split('-')[0])];
  await i18n.changeLanguage(candidates.find(isLanguage) ?? DEFAULT_LANGUAGE);
}

export async function saveLanguage(storage: KeyValueStorage, language: Language): Promise<void> {
  await storage.setItem(LANGUAGE_STORAGE_KEY, language);
  await i18n.changeLanguage(language);
}
