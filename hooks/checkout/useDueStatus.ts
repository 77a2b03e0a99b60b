import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { getDueState, type DueState } from '@/domain/checkout/due-dates';
import { useFormat } from '@/hooks/useFormat';
import { useTimeZone } from '@/hooks/useOrganisation';

const DUE_TONES = { overdue: 'danger', dueSoon: 'warning', later: 'neutral' } as const;

export type DueStatus = { label: string; tone: (typeof DUE_TONES)[DueState] };

/** "2 days overdue", "Due today", "Due Fri 15 Jan" or "No due date", with its tone. */
export function useDueStatus(dueAt: string | null): DueStatus {
  const { t } = useTranslation('checkout');
  const { getCurrentTime } = useServices();
  const { formatDueStatus } = useFormat();
  const timeZone = useTimeZone();
  return {
    label: dueAt === null ? t('custody.noDueDate') : formatDueStatus(dueAt, timeZone),
    tone: DUE_TONES[getDueState(dueAt, getCurrentTime(), timeZone)],
  };
}
