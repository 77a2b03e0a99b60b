import { useId, type ReactElement } from 'react';

import { QueryState } from '@/components/ui/QueryState';
import { StackScreen } from '@/components/ui/StackScreen';
import { findRow } from '@/db/rows';
import type { Row, TableName } from '@/domain/rows';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDraft, type Draft } from '@/hooks/useDraft';

/** `row` is null for a form that creates a record. */
export type RecordFormProps<Table extends TableName, Values> = {
  readonly row: Row<Table> | null;
  readonly draft: Draft<Values>;
  readonly draftKey: string;
};

type RecordFormLoaderProps<Table extends TableName, Values> = {
  readonly table: Table;
  readonly id: string | undefined;
  readonly draftKey: string;
  readonly children: (props: RecordFormProps<Table, Values>) => ReactElement;
};

/** Renders a form once its record and its draft are read. */
export function RecordFormLoader<Table extends TableName, Values>({
  table,
  id,
  draftKey,
  children,
}: RecordFormLoaderProps<Table, Values>): ReactElement {
  // A form keeps the values that it starts with, so it must not start from a cached row.
  const mountId = useId();
  const query = useDatabaseQuery(['formRow', table, id, mountId], (reader) =>
    findRow(reader, table, id ?? ''),
  );
  const draft = useDraft<Values>(draftKey);

  if (draft.isLoaded && (id === undefined || query.data))
    return children({ row: query.data ?? null, draft, draftKey });
  return (
    <StackScreen navigation="close">
      <QueryState
        query={{
          isError: query.isError,
          refetch: query.refetch,
          data: draft.isLoaded ? query.data : undefined,
        }}
      >
        {() => null}
      </QueryState>
    </StackScreen>
  );
}
