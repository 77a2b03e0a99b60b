import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ManagedList } from '@/components/admin/ManagedList';
import { ManagedPersonScreen } from '@/components/screens/admin/ManagedPersonScreen';
import { SyncStatePill } from '@/components/sync/SyncStatePill';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Segmented } from '@/components/ui/Segmented';
import { SplitView } from '@/components/ui/SplitView';
import { listPeople, type Person } from '@/db/people/person-options';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useIsTablet } from '@/hooks/useIsTablet';
import { searchItems } from '@/utils/search-index';

const FILTER_NAMES = ['everyone', 'accounts', 'inactive'] as const;
type FilterName = (typeof FILTER_NAMES)[number];

const FILTERS: Record<FilterName, (person: Person) => boolean> = {
  everyone: ({ active }) => active,
  accounts: ({ active, email }) => active && email !== null,
  inactive: ({ active }) => !active,
};

export function PeopleScreen(): ReactElement {
  const { t } = useTranslation(['admin', 'common', 'pickers']);
  const query = useDatabaseQuery(['managedPeople'], listPeople);
  const [filterName, setFilterName] = useState<FilterName>('everyone');
  const [searchText, setSearchText] = useState('');
  const [isAddMenuOpen, setIsAddMenuOpen] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const isTablet = useIsTablet();
  const people = searchItems(query.data?.filter(FILTERS[filterName]) ?? [], searchText.trim());
  const detailId = selectedId ?? people[0]?.id;
  const filterOptions = FILTER_NAMES.map((value) => ({ value, label: t(`people.filters.${value}`) }));

  function renderRow({ id, display_name, staff_number, email, role, active }: Person): ReactElement {
    return (
      <ListRow
        title={display_name}
        code={staff_number ?? undefined}
        subtitle={email === null ? t('people.noAccount') : t(`common:roles.${role}`)}
        badge={<SyncStatePill recordId={id} />}
        leading={<Avatar name={display_name} tone={active ? undefined : 'neutral'} />}
        hasChevron={!isTablet}
        isSelected={isTablet && id === detailId}
        onPress={() => (isTablet ? setSelectedId(id) : router.push(`/manage/people/${id}`))}
      />
    );
  }

  const list = (
    <ManagedList
      {...{ query, searchText, renderRow }}
      title={t('people.title')}
      items={people}
      searchPlaceholder={t('pickers:person.search')}
      filter={
        <Segmented label={t('filter')} options={filterOptions} value={filterName} onChange={setFilterName} />
      }
      addAction={{ label: t('people.add'), onPress: () => setIsAddMenuOpen(true) }}
      // The signed-in supervisor is in both other lists, so only this one can be empty.
      emptyState={{
        icon: 'people',
        tone: 'neutral',
        title: t('people.noInactiveTitle'),
        message: t('people.noInactiveMessage'),
      }}
      onSearch={setSearchText}
    >
      <ActionSheet
        isOpen={isAddMenuOpen}
        title={t('people.add')}
        actions={[
          {
            icon: 'mail-outline',
            label: t('invite.title'),
            description: t('invite.hint'),
            onPress: () => router.push('/manage/invite'),
          },
          {
            icon: 'person-add-outline',
            label: t('people.addPerson'),
            description: t('people.addPersonHint'),
            onPress: () => router.push('/manage/people/edit'),
          },
        ]}
        onClose={() => setIsAddMenuOpen(false)}
      />
    </ManagedList>
  );

  return (
    <SplitView
      list={list}
      detail={detailId && <ManagedPersonScreen key={detailId} id={detailId} navigation="none" />}
      placeholder={{ icon: 'person', tone: 'neutral', title: t('people.noSelection') }}
    />
  );
}
