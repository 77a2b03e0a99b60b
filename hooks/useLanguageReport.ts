import { useEffect, useEffectEvent } from 'react';

import { useAccount } from '@/context/AccountContext';
import { useAction } from '@/hooks/useAction';
import { useLanguage } from '@/hooks/useLanguage';
import { reportLanguageOnce } from '@/services/account/report-language';

/** Reports the language in which the app opened, so that e-mails follow it without a visit to the settings. */
export function useLanguageReport(): void {
  const account = useAccount();
  const language = useLanguage();
  const report = useAction(reportLanguageOnce);
  const runReport = useEffectEvent(() => void report.run(account, language));
  useEffect(() => runReport(), [account]);
}
