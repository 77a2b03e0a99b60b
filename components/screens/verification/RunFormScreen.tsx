import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionGate } from '@/components/navigation/PermissionGate';
import { QueryState } from '@/components/ui/QueryState';
import { StackScreen } from '@/components/ui/StackScreen';
import { RunForm, type RunFormValues } from '@/components/verification/RunForm';
import { useDraft } from '@/hooks/useDraft';
import { useRow } from '@/hooks/useRow';

/** Edits the run `runId`, or creates one when it is null. */
export function RunFormScreen({ runId }: { readonly runId: string | null }): ReactElement {
  const { t } = useTranslation('verification');
  const query = useRow('verification_runs', runId);
  const draftKey = `run:${runId ?? 'new'}`;
  const draft = useDraft<RunFormValues>(draftKey);
  const title = t(runId === null ? 'list.newRun' : 'run.edit');

  return (
    <PermissionGate permission="manageRuns">
      {draft.isLoaded && (runId === null || query.data) ? (
        <RunForm title={title} run={query.data ?? null} draft={draft} draftKey={draftKey} />
      ) : (
        <StackScreen title={title} navigation="close">
          {runId !== null && (
            <QueryState query={query} notFoundTitle={t('run.notFound')}>
              {() => null}
            </QueryState>
          )}
        </StackScreen>
      )}
    </PermissionGate>
  );
}
