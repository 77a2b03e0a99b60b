import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { StackScreen } from '@/components/ui/StackScreen';
import { RunForm, type RunFormValues } from '@/components/verification/RunForm';
import { useDraft } from '@/hooks/useDraft';
import { usePermission } from '@/hooks/useProfile';
import { useRow } from '@/hooks/useRow';

/** Edits the run `runId`, or creates one when it is null. */
export function RunFormScreen({ runId }: { readonly runId: string | null }): ReactElement {
  const { t } = useTranslation(['verification', 'common']);
  const isManager = usePermission('manageRuns');
  const query = useRow('verification_runs', runId);
  const draftKey = `run:${runId ?? 'new'}`;
  const draft = useDraft<RunFormValues>(draftKey);
  const title = t(runId === null ? 'list.newRun' : 'run.edit');

  if (isManager && draft.isLoaded && (runId === null || query.data)) {
    return <RunForm title={title} run={query.data ?? null} draft={draft} draftKey={draftKey} />;
  }
  return (
    <StackScreen title={title} navigation="close">
      {isManager ? (
        runId !== null && (
          <QueryState query={query} notFoundTitle={t('run.notFound')}>
            {() => null}
          </QueryState>
        )
      ) : (
        <EmptyState
          icon="lock-closed-outline"
          tone="neutral"
          title={t('common:states.deniedTitle')}
          message={t('common:states.deniedMessage')}
        />
      )}
    </StackScreen>
  );
}
