import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QuantityLabel } from '@/components/stock/QuantityLabel';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/constants/theme';
import type { LedgerEntry } from '@/db/stock/ledger-entries';
import { useFormat } from '@/hooks/useFormat';

type LedgerRowProps = { readonly entry: LedgerEntry; readonly onPress: () => void };

const KIND_STYLES: Record<LedgerEntry['kind'], { icon: IconName; tone: Tone }> = {
  disburse: { icon: 'arrow-up', tone: 'info' },
  receipt: { icon: 'arrow-down', tone: 'success' },
  transfer: { icon: 'swap-horizontal', tone: 'brand' },
  adjustment: { icon: 'clipboard-outline', tone: 'warning' },
  reversal: { icon: 'arrow-undo-outline', tone: 'neutral' },
};

export function getLedgerTitle(entry: LedgerEntry, t: TFunction<'stock'>): string {
  switch (entry.kind) {
    case 'disburse':
      return t('ledger.disbursedTo', { name: entry.recipient });
    case 'receipt':
      return t('ledger.received');
    case 'transfer':
      return t(entry.qty_change < 0 ? 'ledger.transferredTo' : 'ledger.transferredFrom', {
        name: entry.other_location_name ?? '',
      });
    case 'adjustment':
      return t(entry.take_id === null ? 'ledger.openingBalance' : 'ledger.adjusted');
    case 'reversal':
      return t('ledger.reversal');
  }
}

export function LedgerRow({ entry, onPress }: LedgerRowProps): ReactElement {
  const { t } = useTranslation('stock');
  const { formatDateTime } = useFormat();
  const changeTone = entry.qty_change > 0 ? 'success' : 'default';
  return (
    <ListRow
      title={getLedgerTitle(entry, t)}
      titleTone={entry.is_reversed ? 'secondary' : 'default'}
      subtitle={[formatDateTime(entry.at), entry.location_name, entry.reason].filter(Boolean).join(' · ')}
      leading={<IconTile size="small" {...KIND_STYLES[entry.kind]} />}
      trailing={
        <QuantityLabel
          isSigned
          quantity={entry.qty_change}
          unit={entry.unit}
          tone={entry.is_reversed ? 'secondary' : changeTone}
        />
      }
      onPress={onPress}
    >
      {entry.is_reversed && <Pill label={t('ledger.reversed')} />}
    </ListRow>
  );
}
