import { i18n, restoreLanguage, saveLanguage } from '@/locales/i18n';
import { createMemoryStorage } from '@/tests/support/memory-storage';

it('starts in the first supported device language', async () => {
  await restoreLanguage(createMemoryStorage(), ['de-DE', 'es-MX', 'fr-FR']);

  expect(i18n.language).toBe('es');
});

it('starts in English when no device language is supported', async () => {
  await restoreLanguage(createMemoryStorage(), ['de-DE']);

  expect(i18n.language).toBe('en');
});

it('prefers the saved language to the device language', async () => {
  const storage = createMemoryStorage();
  await saveLanguage(storage, 'fr');

  await restoreLanguage(storage, ['es-ES']);

  expect(i18n.language).toBe('fr');
});

it('follows the plural rules of the language', () => {
  expect(i18n.t('time.daysOverdue', { lng: 'en', count: 0 })).toBe('0 days overdue');
  expect(i18n.t('time.daysOverdue', { lng: 'fr', count: 0 })).toBe('0 jour de retard');
});
