import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueuedChangeRow } from '@/components/sync/QueuedChangeRow';
import { UploadRow } from '@/components/sync/UploadRow';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { QueryState } from '@/components/ui/QueryState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getWaitingWork } from '@/db/sync/queue-overview';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

// The first page is short, so that the settings below it stay within reach.
const FIRST_PAGE_SIZE = 6;
const PAGE_SIZE = 30;

export function WaitingList(): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
  const query = useDatabaseQuery(['waitingWork', limit], (reader) => getWaitingWork(reader, limit), {
    keepsPreviousData: true,
  });

  return (
    <QueryState query={query} isInline skeleton={false}>
      {({ changes, uploads, names, hasMore }) =>
        changes.length + uploads.length > 0 && (
          <>
            <SectionHeader title={t('waiting.title')} />
            <ListGroup>
              {changes.map((change) => (
                <QueuedChangeRow key={change.id} change={change} names={names} />
              ))}
              {uploads.map((upload) => (
                <UploadRow key={upload.id} upload={upload} names={names} />
              ))}
              {hasMore && (
                <Button
                  variant="text"
                  size="medium"
                  label={t('common:actions.showMore')}
                  onPress={() => setLimit(limit + PAGE_SIZE)}
                />
              )}
            </ListGroup>
          </>
        )
      }
    </QueryState>
  );
}
