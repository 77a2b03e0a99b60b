import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/ui/ActionSheet';
import { useAccount } from '@/context/AccountContext';
import type { Reader } from '@/db/database';
import { countRecordAssets, isLocationInUse } from '@/db/admin/record-usage';
import { useAction } from '@/hooks/useAction';
import { useToast } from '@/hooks/useToast';

export type ArchivableTable = 'locations' | 'categories' | 'cost_centres';
export type ArchivableRecord = { id: string; name: string; archived_at: string | null };

const USAGE_CHECKS: Record<ArchivableTable, (reader: Reader, id: string) => Promise<boolean>> = {
  locations: isLocationInUse,
  categories: async (reader, id) => (await countRecordAssets(reader, 'categories', id)) > 0,
  // The ledger stores a cost centre's name, so nothing refers to its row.
  cost_centres: async () => false,
};

/** Returns a function that gives a record's menu entries to merge it, and to archive or restore it. */
export function useArchiving(table: ArchivableTable): (record: ArchivableRecord) => (SheetAction | false)[] {
  const { t } = useTranslation(['admin', 'common']);
  const account = useAccount();
  const toast = useToast();

  function saveArchivedAt(id: string, archived_at: string | null): Promise<void> {
    return account.queueChanges({
      changes: [{ type: `${table}.update`, record_id: id, payload: { archived_at } }],
    });
  }

  const restore = useAction(async ({ id, name }: ArchivableRecord) => {
    await saveArchivedAt(id, null);
    toast.showSuccess(t('archive.restored', { name }));
  });

  const archive = useAction(async (record: ArchivableRecord) => {
    const { id, name } = record;
    if (await account.database.read((reader) => USAGE_CHECKS[table](reader, id))) {
      return router.push({ pathname: '/manage/archive', params: { table, id } });
    }
    await saveArchivedAt(id, new Date(account.getCurrentTime()).toISOString());
    toast.showSuccess(t('archive.done', { name }), {
      label: t('common:actions.undo'),
      onPress: () => void restore.run(record),
    });
  });

  return (record) => [
    table !== 'cost_centres' && {
      icon: 'git-merge-outline',
      label: t('merge.action'),
      description: t('merge.actionHint'),
      onPress: () => router.push({ pathname: '/manage/merge', params: { table, id: record.id } }),
    },
    record.archived_at === null
      ? {
          icon: 'archive-outline',
          label: t('archive.action'),
          isDestructive: true,
          onPress: () => void archive.run(record),
        }
      : { icon: 'arrow-undo-outline', label: t('archive.restore'), onPress: () => void restore.run(record) },
  ];
}
