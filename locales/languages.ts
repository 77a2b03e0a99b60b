import type { components } from '@/services/api/schema';

export type Language = components['schemas']['Language'];

export const LANGUAGES: readonly Language[] = ['en', 'fr', 'es'];

export const DEFAULT_LANGUAGE: Language = 'en';

/** Each name is in its own language, so that users find theirs whichever one is active. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', fr: 'Français', es: 'Español' };

export function isLanguage(value: unknown): value is Language {
  return LANGUAGES.some((language) => language === value);
}
