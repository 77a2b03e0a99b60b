import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerSheet } from '@/components/ui/PickerSheet';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useLanguage } from '@/hooks/useLanguage';
import { saveLanguage } from '@/locales/i18n';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@/locales/languages';
import { reportLanguage } from '@/services/account/report-language';

const OPTIONS = LANGUAGES.map((language) => ({ id: language, title: LANGUAGE_NAMES[language] }));

export function LanguageRow(): ReactElement {
  const { t } = useTranslation('sync');
  const { settingsStorage } = useServices();
  const account = useAccount();
  const currentLanguage = useLanguage();
  const [isOpen, setIsOpen] = useState(false);

  const changeLanguage = useAction(
    async (language: Language) => {
      await saveLanguage(settingsStorage, language);
      await reportLanguage(account, language);
    },
    { allowsOverlap: true },
  );

  return (
    <>
      <SettingsRow
        icon="language-outline"
        label={t('settings.language')}
        value={LANGUAGE_NAMES[currentLanguage]}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet
        isOpen={isOpen}
        title={t('settings.language')}
        options={OPTIONS}
        selectedIds={[currentLanguage]}
        onSelect={({ id }) => changeLanguage.run(id)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
