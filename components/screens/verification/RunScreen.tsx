import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { SearchField } from '@/components/ui/SearchField';
import { Segmented } from '@/components/ui/Segmented';
import { StackScreen } from '@/components/ui/StackScreen';
import { RunCard } from '@/components/verification/RunCard';
import { RunItemList } from '@/components/verification/RunItemList';
import { RunMenu } from '@/components/verification/RunMenu';
import { SPACING } from '@/constants/layout';
import type { VerificationRun } from '@/domain/rows';
import { usePermission } from '@/hooks/useProfile';
import { useRun } from '@/hooks/verification/useRun';

type RunScreenProps = {
  readonly runId: string;
  /** Set in the detail pane of a tablet. */
  readonly isPane?: boolean;
};

const GROUPS = ['missing', 'found', 'unexpected'] as const;

function RunFooter({ run }: { readonly run: VerificationRun }): ReactElement {
  const { t } = useTranslation(['verification', 'common']);
  const isManager = usePermission('manageRuns');
  const openSummary = (): void => router.push(`/run/${run.id}/summary`);
  const openScanner = (): void => router.push(`/run/${run.id}/scan`);

  if (run.status === 'closed') return <Button label={t('run.viewSummary')} onPress={openSummary} />;
  if (run.status === 'submitted') {
    return (
      <ButtonRow>
        <Button variant="secondary" icon="scan" label={t('common:actions.scan')} onPress={openScanner} />
        <Button label={t(isManager ? 'run.review' : 'run.viewSummary')} onPress={openSummary} />
      </ButtonRow>
    );
  }
  return (
    <ButtonRow>
      <Button variant="secondary" label={t('run.complete')} onPress={openSummary} />
      <Button icon="scan" label={t('common:actions.scan')} onPress={openScanner} />
    </ButtonRow>
  );
}

export function RunScreen({ runId, isPane = false }: RunScreenProps): ReactElement {
  const { t } = useTranslation('verification');
  const query = useRun(runId);
  const run = query.data;
  const [group, setGroup] = useState<(typeof GROUPS)[number]>('missing');
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearching = searchText !== null;
  const trimmedText = searchText?.trim() ?? '';

  return (
    <StackScreen
      title={t('run.title')}
      navigation={isPane ? 'none' : 'back'}
      actions={
        run && (
          <>
            <IconButton
              icon={isSearching ? 'close' : 'search'}
              label={t(isSearching ? 'run.closeSearch' : 'run.search')}
              onPress={() => setSearchText(isSearching ? null : '')}
            />
            <RunMenu run={run} />
          </>
        )
      }
      toolbar={
        isSearching && (
          <SearchField
            label={t('run.search')}
            placeholder={t('run.searchPlaceholder')}
            autoFocus
            value={searchText}
            onChangeText={setSearchText}
          />
        )
      }
      footer={run && !isSearching && <RunFooter run={run} />}
    >
      <QueryState query={query} notFoundTitle={t('run.notFound')}>
        {(loadedRun) => (
          <RunItemList
            run={loadedRun}
            group={trimmedText === '' ? group : 'anyResult'}
            searchText={trimmedText}
            header={
              trimmedText !== '' ? undefined : (
                <View style={styles.header}>
                  {!isSearching && <RunCard run={loadedRun} />}
                  <Segmented
                    label={t('run.filterLabel')}
                    options={GROUPS.map((value) => ({
                      value,
                      label: t(`run.tabs.${value}`, { count: loadedRun[`${value}_count`] }),
                    }))}
                    value={group}
                    onChange={setGroup}
                  />
                </View>
              )
            }
          />
        )}
      </QueryState>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});
