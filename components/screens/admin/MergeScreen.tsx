import type { ReactElement } from 'react';

import { MergeForm } from '@/components/admin/MergeForm';
import { NotFoundScreen } from '@/components/screens/NotFoundScreen';
import { QueryState } from '@/components/ui/QueryState';
import { StackScreen } from '@/components/ui/StackScreen';
import { useRow } from '@/hooks/useRow';

type MergeScreenProps = { readonly table?: string; readonly id?: string; readonly mode: 'merge' | 'archive' };

const MERGEABLE_TABLES = ['user_profiles', 'locations', 'categories'] as const;

export function MergeScreen({ table: tableName, id, mode }: MergeScreenProps): ReactElement {
  const table = MERGEABLE_TABLES.find((name) => name === tableName);
  const query = useRow(table ?? 'locations', id ?? null);

  if (table === undefined) return <NotFoundScreen />;
  if (query.data) return <MergeForm table={table} source={query.data} mode={mode} />;
  return (
    <StackScreen navigation="close">
      <QueryState query={query}>{() => null}</QueryState>
    </StackScreen>
  );
}
