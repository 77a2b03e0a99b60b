import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import type { Asset, AssetStatus } from '@/domain/rows';

type AssetStatusPillProps = { readonly asset: Pick<Asset, 'status' | 'due_at' | 'deleted_at'> };

const STATUS_TONES: Record<AssetStatus, Tone> = {
  available: 'success',
  checked_out: 'info',
  missing: 'warning',
  disposed: 'neutral',
};

/** The status, or "Overdue" or "Deleted" where that says more. */
export function AssetStatusPill({
  asset: { status, due_at, deleted_at },
}: AssetStatusPillProps): ReactElement {
  const { t } = useTranslation(['common', 'assets']);
  const { getCurrentTime } = useAccount();

  if (deleted_at !== null) return <Pill icon="trash-outline" label={t('assets:deleted')} />;
  if (status === 'checked_out' && due_at !== null && Date.parse(due_at) < getCurrentTime()) {
    return <Pill tone="danger" label={t('time.overdue')} />;
  }
  return <Pill tone={STATUS_TONES[status]} label={t(`assetStatuses.${status}`)} />;
}
