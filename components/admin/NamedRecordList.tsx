import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArchiveFilter } from '@/components/admin/ArchiveFilter';
import { ManagedList } from '@/components/admin/ManagedList';
import { NameSheet, type NameSubject } from '@/components/admin/NameSheet';
import { SyncStatePill } from '@/components/sync/SyncStatePill';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/context/ServicesContext';
import { useArchiveFilter } from '@/hooks/admin/useArchiveFilter';
import { useArchiving, type ArchivableRecord } from '@/hooks/admin/useArchiving';
import { useSheetSubject } from '@/hooks/admin/useSheetSubject';
import { searchItems, type SearchKeys } from '@/utils/search-index';

type NamedRecordListProps<Item> = {
  readonly table: 'categories' | 'cost_centres';
  readonly query: UseQueryResult<Item[]>;
  readonly emptyIcons: Pick<EmptyStateProps, 'icon' | 'sideIcons'>;
  readonly describeRecord: (record: Item) => { icon: IconName; subtitle?: string; extraAction?: SheetAction };
};

/** A list of records that are added by name, renamed and archived. */
export function NamedRecordList<Item extends ArchivableRecord & SearchKeys & { version: number }>({
  table,
  query,
  emptyIcons,
  describeRecord,
}: NamedRecordListProps<Item>): ReactElement {
  const { t } = useTranslation('admin');
  const { createUuid } = useServices();
  const getArchivingActions = useArchiving(table);
  const { records, filterProps } = useArchiveFilter(query.data);
  const [searchText, setSearchText] = useState('');
  const menu = useSheetSubject<Item>();
  const nameSheet = useSheetSubject<NameSubject>();
  const addAction = {
    label: t(`${table}.add`),
    onPress: () => nameSheet.open({ id: createUuid(), row: null }),
  };

  function renderRow(record: Item): ReactElement {
    const { icon, subtitle } = describeRecord(record);
    return (
      <ListRow
        title={record.name}
        subtitle={subtitle}
        badge={<SyncStatePill recordId={record.id} />}
        leading={<IconTile icon={icon} tone={record.archived_at === null ? 'brand' : 'neutral'} />}
        trailing={<Icon name="ellipsis-horizontal" size={18} tone="secondary" />}
        onPress={() => menu.open(record)}
      />
    );
  }

  function listActions(row: Item): (SheetAction | false)[] {
    return [
      { icon: 'create-outline', label: t('rename'), onPress: () => nameSheet.open({ id: row.id, row }) },
      describeRecord(row).extraAction ?? false,
      ...getArchivingActions(row),
    ];
  }

  return (
    <ManagedList
      {...{ query, searchText, addAction, renderRow }}
      title={t(`${table}.title`)}
      items={searchItems(records, searchText.trim())}
      filter={filterProps && <ArchiveFilter {...filterProps} />}
      emptyState={{
        ...emptyIcons,
        title: t(`${table}.emptyTitle`),
        message: t(`${table}.emptyMessage`),
        action: { ...addAction, icon: 'add' },
      }}
      onSearch={setSearchText}
    >
      <ActionSheet
        isOpen={menu.isOpen}
        title={menu.subject?.name ?? ''}
        actions={menu.subject ? listActions(menu.subject) : []}
        onClose={menu.close}
      />
      {nameSheet.subject && (
        <NameSheet
          key={`${nameSheet.subject.id}:${nameSheet.subject.row?.name}`}
          table={table}
          subject={nameSheet.subject}
          records={records}
          isOpen={nameSheet.isOpen}
          onClose={nameSheet.close}
        />
      )}
    </ManagedList>
  );
}
