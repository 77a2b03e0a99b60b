import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useLanguage } from '@/hooks/useLanguage';
import { createFormatter, type Formatter } from '@/utils/create-formatter';

/** Formats dates and numbers in the user's language. */
export function useFormat(): Formatter {
  const { t } = useTranslation();
  const language = useLanguage();
  const { getCurrentTime } = useServices();
  return useMemo(() => createFormatter(language, t, getCurrentTime), [language, t, getCurrentTime]);
}
