import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RunScreen } from '@/components/screens/verification/RunScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenList } from '@/components/ui/ScreenList';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Segmented } from '@/components/ui/Segmented';
import { SplitView } from '@/components/ui/SplitView';
import { TabScreen } from '@/components/ui/TabScreen';
import { RunCard } from '@/components/verification/RunCard';
import { SPACING } from '@/constants/layout';
import { countRunsByStatus, listRuns, type RunStatus, type RunWithProgress } from '@/db/verification/runs';
import { useDatabaseQuery, usePagedDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useIsTablet } from '@/hooks/useIsTablet';
import { usePermission, useProfile } from '@/hooks/useProfile';

const STATUSES: readonly RunStatus[] = ['open', 'submitted', 'closed'];

function openNewRun(): void {
  router.push('/run/new');
}

function EmptyRunList({ status }: { readonly status: RunStatus }): ReactElement {
  const { t } = useTranslation('verification');
  const isManager = usePermission('manageRuns');
  const isOpen = status === 'open';
  return (
    <ScreenScrollView>
      <EmptyState
        icon="shield-checkmark"
        sideIcons={['barcode-outline', 'business-outline']}
        title={t(`list.empty.${status}`)}
        message={isOpen ? t(isManager ? 'list.emptyForSupervisor' : 'list.emptyForOfficer') : undefined}
        action={
          isOpen && isManager ? { icon: 'add', label: t('list.newRun'), onPress: openNewRun } : undefined
        }
      />
    </ScreenScrollView>
  );
}

export function RunsScreen(): ReactElement {
  const { t } = useTranslation('verification');
  const isTablet = useIsTablet();
  const isManager = usePermission('manageRuns');
  const userId = useProfile().id;
  const [status, setStatus] = useState<RunStatus>('open');
  const [chosenRunId, setChosenRunId] = useState<string | null>(null);
  const { data: runCounts } = useDatabaseQuery(['runCounts'], countRunsByStatus);
  const query = usePagedDatabaseQuery<RunWithProgress>(['runs', status, userId], (reader, page) =>
    listRuns(reader, status, userId, page),
  );
  const selectedRunId = chosenRunId ?? query.data?.[0]?.id;

  function getStatusLabel(labelledStatus: RunStatus): string {
    const runCount = runCounts?.[labelledStatus] ?? 0;
    const label = t(`list.${labelledStatus}`);
    return runCount === 0 || labelledStatus === 'closed' ? label : `${label} ${runCount}`;
  }

  const list = (
    <TabScreen
      title={t('list.title')}
      isRailOnly
      actions={
        isManager && <IconButton variant="primary" icon="add" label={t('list.newRun')} onPress={openNewRun} />
      }
      toolbar={
        <Segmented
          label={t('list.filterLabel')}
          options={STATUSES.map((value) => ({
            value,
            label: getStatusLabel(value),
          }))}
          value={status}
          onChange={(value) => {
            setStatus(value);
            setChosenRunId(null);
          }}
        />
      }
    >
      <QueryState query={query}>
        {(runs) =>
          runs.length === 0 ? (
            <EmptyRunList status={status} />
          ) : (
            <ScreenList
              data={runs}
              keyExtractor={({ id }) => id}
              onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
              renderItem={({ item: run }) => (
                <View style={styles.entry}>
                  <RunCard
                    run={run}
                    isSelected={isTablet && run.id === selectedRunId}
                    onPress={() => (isTablet ? setChosenRunId(run.id) : router.push(`/run/${run.id}`))}
                  />
                </View>
              )}
            />
          )
        }
      </QueryState>
    </TabScreen>
  );

  if (isTablet && runCounts && Object.keys(runCounts).length === 0) return list;
  return (
    <SplitView
      list={list}
      detail={selectedRunId && <RunScreen key={selectedRunId} runId={selectedRunId} isPane />}
      placeholder={{
        icon: 'shield-checkmark-outline',
        title: t('list.placeholder'),
        message: t('list.placeholderMessage'),
      }}
    />
  );
}

const styles = StyleSheet.create({
  entry: { paddingBottom: SPACING.md },
});
