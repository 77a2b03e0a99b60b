import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SyncStatePill } from '@/components/sync/SyncStatePill';
import { getDueTone } from '@/components/tasks/get-due-tone';
import { Pill } from '@/components/ui/Pill';
import { SPACING } from '@/constants/layout';
import type { VerificationRun } from '@/domain/rows';
import { useFormat } from '@/hooks/useFormat';
import { useTimeZone } from '@/hooks/useOrganisation';

type RunProps = { readonly run: VerificationRun };

function StatusPill({ run }: RunProps): ReactElement | null {
  const { t } = useTranslation('verification');
  const { formatDate, formatDueStatus, countDaysUntil } = useFormat();
  const timeZone = useTimeZone();

  if (run.closed_at !== null) {
    const date = formatDate(run.closed_at);
    return run.submitted_at === null ? (
      <Pill icon="close-circle-outline" label={t('run.cancelledOn', { date })} />
    ) : (
      <Pill tone="success" icon="lock-closed" label={t('run.closedOn', { date })} />
    );
  }
  if (run.status === 'submitted') return <Pill tone="info" icon="eye-outline" label={t('run.submitted')} />;
  if (run.due_at === null) return null;
  return (
    <Pill
      tone={getDueTone(countDaysUntil(run.due_at, timeZone))}
      icon="calendar-outline"
      label={formatDueStatus(run.due_at, timeZone)}
    />
  );
}

/** The run's due date or status, and its sync state. */
export function RunPills({ run }: RunProps): ReactElement {
  return (
    <View style={styles.row}>
      <StatusPill run={run} />
      <SyncStatePill recordId={run.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
