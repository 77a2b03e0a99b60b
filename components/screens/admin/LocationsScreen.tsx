import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArchiveFilter } from '@/components/admin/ArchiveFilter';
import { LocationTreeRow } from '@/components/admin/LocationTreeRow';
import { ManagedList } from '@/components/admin/ManagedList';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { listManagedLocations, type ManagedLocation } from '@/db/admin/managed-records';
import { buildLocationTree } from '@/domain/admin/build-location-tree';
import { useArchiveFilter } from '@/hooks/admin/useArchiveFilter';
import { useArchiving } from '@/hooks/admin/useArchiving';
import { useSheetSubject } from '@/hooks/admin/useSheetSubject';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { searchItems } from '@/utils/search-index';

function openForm(params: { id?: string; parentId?: string }): void {
  router.push({ pathname: '/manage/locations/edit', params });
}

export function LocationsScreen(): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const query = useDatabaseQuery(['managedLocations'], listManagedLocations);
  const getArchivingActions = useArchiving('locations');
  const { records, filterProps } = useArchiveFilter(query.data);
  const nodes = useMemo(() => buildLocationTree(records), [records]);
  const [searchText, setSearchText] = useState('');
  const [expandedById, setExpandedById] = useState<Record<string, boolean>>({});
  const menu = useSheetSubject<ManagedLocation>();
  const isSearching = searchText.trim() !== '';
  const addAction = { label: t('locations.add'), onPress: () => openForm({}) };
  const visibleNodes = isSearching
    ? searchItems(nodes, searchText.trim())
    : nodes.filter(({ ancestors }) => ancestors.every(({ id }) => expandedById[id]));

  function addChild(parentId: string): void {
    setExpandedById({ ...expandedById, [parentId]: true });
    openForm({ parentId });
  }

  function listActions(location: ManagedLocation): (SheetAction | false)[] {
    const { id, archived_at } = location;
    return [
      { icon: 'create-outline', label: t('common:actions.edit'), onPress: () => openForm({ id }) },
      archived_at === null && { icon: 'add', label: t('locations.addInside'), onPress: () => addChild(id) },
      { icon: 'cube-outline', label: t('locations.open'), onPress: () => router.push(`/location/${id}`) },
      ...getArchivingActions(location),
    ];
  }

  return (
    <ManagedList
      {...{ query, searchText, addAction }}
      title={t('locations.title')}
      items={visibleNodes}
      filter={filterProps && <ArchiveFilter {...filterProps} />}
      emptyState={{
        icon: 'location',
        sideIcons: ['map-outline', 'business-outline'],
        title: t('locations.emptyTitle'),
        message: t('locations.emptyMessage'),
        action: { ...addAction, icon: 'add' },
        secondaryAction: { label: t('setup.import'), onPress: () => router.push('/import') },
      }}
      renderRow={(node) => (
        <LocationTreeRow
          node={node}
          isSearchResult={isSearching}
          isExpanded={expandedById[node.id] ?? false}
          onToggle={() => setExpandedById({ ...expandedById, [node.id]: !expandedById[node.id] })}
          onOpenMenu={() => menu.open(node)}
        />
      )}
      onSearch={setSearchText}
    >
      <ActionSheet
        isOpen={menu.isOpen}
        title={menu.subject?.name ?? ''}
        actions={menu.subject ? listActions(menu.subject) : []}
        onClose={menu.close}
      />
    </ManagedList>
  );
}
