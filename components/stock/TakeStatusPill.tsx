import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/constants/theme';
import type { StockTake } from '@/domain/rows';

const STATUS_TONES: Record<StockTake['status'], Tone> = {
  open: 'info',
  submitted: 'warning',
  approved: 'success',
  rejected: 'neutral',
};

export function TakeStatusPill({ take }: { readonly take: StockTake }): ReactElement {
  const { t } = useTranslation('stock');
  if (take.rejection_reason !== null) return <Pill tone="danger" label={t('takes.statuses.reopened')} />;
  return <Pill tone={STATUS_TONES[take.status]} label={t(`takes.statuses.${take.status}`)} />;
}
