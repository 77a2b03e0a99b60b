import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConflictCard } from '@/components/sync/ConflictCard';
import { RejectedCard } from '@/components/sync/RejectedCard';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { getRefusedChanges } from '@/db/sync/queue-overview';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

const PAGE_SIZE = 5;

/** Conflicts and rejected changes: all of them, or those of the record `subjectId`. */
export function RefusedChangeList({ subjectId }: { readonly subjectId?: string }): ReactElement {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useDatabaseQuery(
    ['refusedChanges', limit, subjectId],
    (reader) => getRefusedChanges(reader, limit, subjectId),
    {
      keepsPreviousData: true,
    },
  );

  return (
    <QueryState query={query} isInline skeleton={false}>
      {({ changes, names, fieldsByCategory, hasMore }) => (
        <>
          {changes.map((change) =>
            change.state === 'conflict' ? (
              <ConflictCard
                key={change.id}
                change={change}
                names={names}
                fieldsByCategory={fieldsByCategory}
                isSubjectHidden={subjectId !== undefined}
              />
            ) : (
              <RejectedCard key={change.id} change={change} names={names} />
            ),
          )}
          {hasMore && (
            <Button
              variant="text"
              size="medium"
              label={t('actions.showMore')}
              onPress={() => setLimit(limit + PAGE_SIZE)}
            />
          )}
        </>
      )}
    </QueryState>
  );
}
