import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getLedgerTitle } from '@/components/stock/LedgerRow';
import { OnlineButton } from '@/components/sync/OnlineButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { KeyValueRow } from '@/components/ui/KeyValueRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import type { LedgerEntry } from '@/db/stock/ledger-entries';
import { LIMITS } from '@/domain/limits';
import { useUnits } from '@/hooks/stock/useUnits';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { usePermission } from '@/hooks/useProfile';
import { useRow } from '@/hooks/useRow';
import { useToast } from '@/hooks/useToast';
import { sendStockCall } from '@/services/stock/send-stock-call';

type LedgerEntrySheetProps = { readonly entry: LedgerEntry; readonly onClosed: () => void };

const REASON_LABEL_KEYS = {
  disburse: 'form.disburse.reason',
  receipt: 'form.receive.reason',
  transfer: 'form.transfer.reason',
  adjustment: 'form.disburse.reason',
  reversal: 'form.disburse.reason',
} as const;

/** The details of a transaction, and its reversal. It opens when it mounts. */
export function LedgerEntrySheet({ entry, onClosed }: LedgerEntrySheetProps): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  const account = useAccount();
  const format = useFormat();
  const { inflectUnit } = useUnits();
  const toast = useToast();
  const canManage = usePermission('manageStock');
  const task = useRow('tasks', entry.task_id).data;
  const [isOpen, setIsOpen] = useState(true);
  const [callId] = useState(useServices().createUuid);
  /** Null until the user asks to reverse the entry. */
  const [reason, setReason] = useState<string | null>(null);
  const isReversalOffered = canManage && entry.kind !== 'reversal' && !entry.is_reversed;

  async function reverseEntry(): Promise<void> {
    const body = { id: callId, transaction_id: entry.id, reason: reason?.trim() };
    if ((await sendStockCall(account, { kind: 'reverse', body })) === null)
      toast.showWarning(t('unconfirmed.unknown.title'));
    else toast.showSuccess(t('ledger.reverseDone'));
    setIsOpen(false);
  }

  const reversal = useAction(reverseEntry, {
    onFailure({ available }) {
      if (available === undefined) return false;
      toast.showError(t('ledger.reverseShortage', { available: format.formatNumber(available) }));
      return true;
    },
  });

  function openRoute(path: `/task/${string}` | `/take/${string}`): void {
    setIsOpen(false);
    router.push(path);
  }

  const reverseButton =
    reason === null ? (
      <OnlineButton
        variant="secondary"
        icon="arrow-undo-outline"
        label={t('ledger.reverse')}
        onPress={() => setReason('')}
      />
    ) : (
      // Back takes the first button's position, so that a double tap cannot confirm.
      <>
        <OnlineButton
          variant="danger"
          label={t('ledger.confirmReverse')}
          isLoading={reversal.isPending}
          onPress={reversal.run}
        />
        <Button
          variant="secondary"
          label={t('common:actions.back')}
          isDisabled={reversal.isPending}
          onPress={() => setReason(null)}
        />
      </>
    );

  return (
    <Sheet
      isOpen={isOpen}
      title={getLedgerTitle(entry, t)}
      subtitle={entry.item_name ?? undefined}
      footer={isReversalOffered && !entry.is_settled && reverseButton}
      onClose={() => setIsOpen(false)}
      onClosed={onClosed}
    >
      {reason !== null && (
        <TextField
          label={t('ledger.reverseReason')}
          hint={t(entry.kind === 'transfer' ? 'ledger.reverseTransferHint' : 'ledger.reverseHint')}
          value={reason}
          maxLength={LIMITS.nameLength}
          onChangeText={setReason}
        />
      )}
      <ListGroup>
        <KeyValueRow
          label={t('quantity.label')}
          value={`${format.formatSignedNumber(entry.qty_change)} ${inflectUnit(entry.qty_change, entry.unit)}`}
        />
        <KeyValueRow label={t('ledger.store')} value={entry.location_name ?? ''} />
        {entry.reason !== '' && <KeyValueRow label={t(REASON_LABEL_KEYS[entry.kind])} value={entry.reason} />}
        {entry.user_name !== null && <KeyValueRow label={t('ledger.recordedBy')} value={entry.user_name} />}
        <KeyValueRow
          label={t('ledger.time')}
          value={`${format.formatDate(entry.at)} ${format.formatTime(entry.at)}`}
        />
      </ListGroup>
      {entry.is_reversed && <Banner tone="neutral" message={t('ledger.reversedMessage')} />}
      {isReversalOffered && entry.is_settled && (
        <Banner tone="neutral" message={t('ledger.settledMessage')} />
      )}
      {task && (
        <Button
          variant="text"
          size="medium"
          icon="construct-outline"
          label={task.title}
          onPress={() => openRoute(`/task/${task.id}`)}
        />
      )}
      {entry.take_id !== null && (
        <Button
          variant="text"
          size="medium"
          icon="clipboard-outline"
          label={t('ledger.openTake')}
          onPress={() => openRoute(`/take/${entry.take_id}`)}
        />
      )}
    </Sheet>
  );
}
