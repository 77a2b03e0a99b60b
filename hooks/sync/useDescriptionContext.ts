import { useTranslation } from 'react-i18next';

import type { DescriptionContext } from '@/components/sync/describe-change';
import type { RecordNames } from '@/db/sync/record-names';
import { useFormat } from '@/hooks/useFormat';
import { useTimeZone } from '@/hooks/useOrganisation';
import { useProfile } from '@/hooks/useProfile';

export function useDescriptionContext(names: RecordNames): DescriptionContext {
  const { t } = useTranslation(['sync', 'common']);
  return { t, format: useFormat(), timeZone: useTimeZone(), role: useProfile().role, names };
}
