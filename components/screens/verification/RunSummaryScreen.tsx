import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { QueryState } from '@/components/ui/QueryState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { RunItemList } from '@/components/verification/RunItemList';
import { RunPills } from '@/components/verification/RunPills';
import { SummaryTiles, type SummaryGroup } from '@/components/verification/SummaryTiles';
import { SPACING } from '@/constants/layout';
import { countItemGroups, type GroupCounts } from '@/db/verification/item-groups';
import { findRun } from '@/db/verification/runs';
import type { VerificationRun } from '@/domain/rows';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePermission } from '@/hooks/useProfile';
import { useRunStatusChange } from '@/hooks/verification/useRun';
import { requestConfirmation } from '@/store/feedback-store';
import { navigateBack } from '@/utils/navigate-back';

type SummaryProps = { readonly run: VerificationRun; readonly counts: GroupCounts };

function SummaryFooter({ run, counts }: SummaryProps): ReactElement {
  const { t } = useTranslation(['verification', 'common']);
  const isManager = usePermission('manageRuns');
  const { changeStatus, isSaving } = useRunStatusChange(run.id);

  async function closeRun(): Promise<void> {
    const options = { title: t('close.title'), message: t('close.message'), confirmLabel: t('close.action') };
    if (await requestConfirmation(options)) await changeStatus('closed', t('close.saved'));
  }

  if (run.status === 'open') {
    return (
      <Button
        label={
          counts.unaccounted === 0
            ? t('summary.submit')
            : t('summary.submitWithMissing', { count: counts.unaccounted })
        }
        isLoading={isSaving}
        onPress={() => changeStatus('submitted', t('summary.submitted'))}
      />
    );
  }
  if (run.status === 'closed' || !isManager)
    return <Button label={t('common:actions.done')} onPress={navigateBack} />;
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('reopen.action')}
        isDisabled={isSaving}
        onPress={async () => (await changeStatus('open', t('reopen.saved'))) && navigateBack()}
      />
      <Button label={t('close.action')} isDisabled={isSaving} onPress={closeRun} />
    </ButtonRow>
  );
}

function SummaryList({ run, counts }: SummaryProps): ReactElement {
  const { t } = useTranslation('verification');
  const [group, setGroup] = useState<SummaryGroup>(counts.unaccounted > 0 ? 'unaccounted' : 'found');
  const isCancelled = run.status === 'closed' && run.submitted_at === null;
  const isPreviewOfMissing = run.status === 'open' && group === 'unaccounted';

  function getLabel(labelledGroup: SummaryGroup): string {
    return isCancelled && labelledGroup === 'unaccounted'
      ? t('item.notScanned')
      : t(`summary.groups.${labelledGroup}`);
  }

  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="title">
          {t(isCancelled ? 'summary.cancelledTotal' : 'summary.total', {
            found: counts.found,
            missing: counts.unaccounted,
          })}
        </Text>
        <Text tone="secondary">{run.name}</Text>
        <RunPills run={run} />
      </View>
      <SummaryTiles counts={counts} selectedGroup={group} getLabel={getLabel} onSelect={setGroup} />
      <View style={styles.titles}>
        <SectionHeader title={isPreviewOfMissing ? t('summary.willBeMissing') : getLabel(group)} />
        {(isPreviewOfMissing || group === 'accounted') && (
          <Text variant="caption" tone="secondary">
            {t(isPreviewOfMissing ? 'summary.lateScansHint' : 'summary.accountedHint')}
          </Text>
        )}
      </View>
    </View>
  );

  return <RunItemList run={run} group={group} header={header} />;
}

/** What completing the run will record, and afterwards the supervisor's review. */
export function RunSummaryScreen({ runId }: { readonly runId: string }): ReactElement {
  const { t } = useTranslation('verification');
  const query = useDatabaseQuery(
    ['runSummary', runId],
    async (reader) => {
      const run = await findRun(reader, runId);
      return run && { run, counts: await countItemGroups(reader, runId) };
    },
    { isEnabled: useIsFocused() },
  );

  return (
    <StackScreen title={t('summary.title')} footer={query.data && <SummaryFooter {...query.data} />}>
      <QueryState query={query} notFoundTitle={t('run.notFound')}>
        {(summary) => <SummaryList {...summary} />}
      </QueryState>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg },
  titles: { gap: SPACING.xs },
});
