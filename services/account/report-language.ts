import { findLocalValue, saveLocalValue } from '@/db/local-values';
import { findRow } from '@/db/rows';
import type { Language } from '@/locales/languages';
import type { Account } from '@/services/account/open-account';

const REPORTED_LANGUAGE_KEY = 'reported-language';

/** Makes `language` the profile's, in which the server writes its e-mails. */
export async function reportLanguage(account: Account, language: Language): Promise<void> {
  const { database, userId } = account;
  const profile = await database.read((reader) => findRow(reader, 'user_profiles', userId));
  if (profile?.language !== language) {
    await account.queueChanges({
      changes: [{ type: 'user_profiles.update', record_id: userId, payload: { language } }],
    });
  }
  await database.write((transaction) =>
    saveLocalValue(transaction, 'preferences', REPORTED_LANGUAGE_KEY, language),
  );
}

/** Skips a language that this device has reported, so that a later choice on another device stands. */
export async function reportLanguageOnce(account: Account, language: Language): Promise<void> {
  const reportedLanguage = await account.database.read((reader) =>
    findLocalValue<Language>(reader, 'preferences', REPORTED_LANGUAGE_KEY),
  );
  if (reportedLanguage !== language) await reportLanguage(account, language);
}
