import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemOverview } from '@/components/stock/ItemOverview';
import { ItemPrimaryButton } from '@/components/stock/ItemPrimaryButton';
import { LedgerEntrySheet } from '@/components/stock/LedgerEntrySheet';
import { LedgerRow } from '@/components/stock/LedgerRow';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenList } from '@/components/ui/ScreenList';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { listLedgerEntries, type LedgerEntry } from '@/db/stock/ledger-entries';
import { useSyncState } from '@/hooks/sync/useSyncStatus';
import { usePagedDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePermission } from '@/hooks/useProfile';
import { useRow } from '@/hooks/useRow';

type StockItemScreenProps = { readonly itemId: string; readonly isInPane?: boolean };

export function StockItemScreen({ itemId, isInPane = false }: StockItemScreenProps): ReactElement {
  const { t } = useTranslation('stock');
  const canManage = usePermission('manageStock');
  const isHistoryComplete = useSyncState()?.is_history_complete ?? true;
  const itemQuery = useRow('stock_items', itemId);
  const ledgerQuery = usePagedDatabaseQuery<LedgerEntry>(['ledger', itemId], (reader, page) =>
    listLedgerEntries(reader, itemId, page),
  );
  const [openEntry, setOpenEntry] = useState<LedgerEntry | null>(null);
  const isFound = Boolean(itemQuery.data);

  return (
    <StackScreen
      title={t('item.title')}
      navigation={isInPane ? 'none' : 'back'}
      actions={
        isFound &&
        canManage && (
          <IconButton
            icon="create-outline"
            label={t('itemForm.editTitle')}
            onPress={() => router.push(`/stock-item/${itemId}/edit`)}
          />
        )
      }
      footer={isFound && <ItemPrimaryButton itemId={itemId} />}
    >
      <QueryState query={itemQuery} notFoundTitle={t('item.notFound')}>
        {(item) => (
          <ScreenList
            isGrouped
            data={ledgerQuery.data}
            keyExtractor={(entry) => entry.id}
            renderItem={({ item: entry }) => <LedgerRow entry={entry} onPress={() => setOpenEntry(entry)} />}
            onEndReached={() => void ledgerQuery.fetchNextPage({ cancelRefetch: false })}
            ListHeaderComponent={<ItemOverview item={item} />}
            ListEmptyComponent={
              <QueryState query={ledgerQuery} isInline>
                {() => isHistoryComplete && <Text tone="secondary">{t('ledger.empty')}</Text>}
              </QueryState>
            }
            ListFooterComponent={
              isHistoryComplete ? null : <Text tone="secondary">{t('ledger.downloading')}</Text>
            }
          />
        )}
      </QueryState>
      {openEntry !== null && (
        <LedgerEntrySheet key={openEntry.id} entry={openEntry} onClosed={() => setOpenEntry(null)} />
      )}
    </StackScreen>
  );
}
