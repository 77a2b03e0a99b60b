import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/ui/Button';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenList } from '@/components/ui/ScreenList';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SearchField } from '@/components/ui/SearchField';
import { StackScreen } from '@/components/ui/StackScreen';

type ManagedListProps<Item> = {
  readonly title: string;
  readonly query: UseQueryResult<readonly unknown[]>;
  /** The rows to show, after the filter and the search. */
  readonly items: readonly Item[];
  readonly searchText: string;
  readonly searchPlaceholder?: string;
  readonly filter?: ReactNode;
  readonly addAction: Pick<ButtonProps, 'label' | 'onPress'>;
  readonly emptyState: EmptyStateProps;
  readonly renderRow: (item: Item) => ReactElement;
  readonly onSearch: (searchText: string) => void;
  /** Sheets. */
  readonly children?: ReactNode;
};

/** The frame of the lists in Manage: search, a filter, an add button and the empty states. */
export function ManagedList<Item extends { id: string }>(props: ManagedListProps<Item>): ReactElement {
  const { title, query, items, searchText, addAction, renderRow } = props;
  const { t } = useTranslation();
  const noMatchState = {
    icon: 'search',
    tone: 'neutral',
    title: t('states.noMatch', { searchText }),
  } as const;
  const toolbar = Boolean(query.data?.length) && (
    <>
      <SearchField value={searchText} placeholder={props.searchPlaceholder} onChangeText={props.onSearch} />
      {props.filter}
    </>
  );

  return (
    <StackScreen
      title={title}
      toolbar={toolbar}
      actions={<IconButton variant="primary" icon="add" {...addAction} />}
    >
      <QueryState query={query}>
        {() =>
          items.length > 0 ? (
            <ScreenList
              isGrouped
              data={items}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => renderRow(item)}
            />
          ) : (
            <ScreenScrollView>
              <EmptyState {...(searchText.trim() === '' ? props.emptyState : noMatchState)} />
            </ScreenScrollView>
          )
        }
      </QueryState>
      {props.children}
    </StackScreen>
  );
}
