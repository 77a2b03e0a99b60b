import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AssetRow } from '@/components/assets/AssetRow';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { Pill } from '@/components/ui/Pill';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StackScreen } from '@/components/ui/StackScreen';
import { findRows } from '@/db/rows';
import { getEntryCondition, needsRepair } from '@/domain/checkout/draft-entries';
import type { DraftKind } from '@/domain/checkout/movement-draft';
import { LIMITS } from '@/domain/limits';
import type { AssetEntry } from '@/hooks/checkout/useMovementEditor';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePermission } from '@/hooks/useProfile';
import { navigateBack } from '@/utils/navigate-back';

type MovementOutcomeProps = { readonly kind: DraftKind; readonly savedEntries: readonly AssetEntry[] };

/** Follows a save. It offers a supervisor a repair task for each poor or broken return, and otherwise leaves. */
export function MovementOutcome({ kind, savedEntries }: MovementOutcomeProps): ReactElement {
  const { t } = useTranslation(['checkout', 'common']);
  const canCreateTasks = usePermission('manageTasks');
  const damagedEntries = kind === 'check_in' && canCreateTasks ? savedEntries.filter(needsRepair) : [];
  const count = damagedEntries.length;

  useEffect(() => {
    if (count === 0) navigateBack();
  }, [count]);

  if (count === 0) return <StackScreen navigation="none">{null}</StackScreen>;
  return (
    <StackScreen
      title={t('repair.title')}
      navigation="close"
      footer={<Button label={t('common:actions.done')} onPress={navigateBack} />}
    >
      <ScreenScrollView>
        <Banner tone="warning" icon="construct" message={t('repair.message', { count })} />
        <ListGroup>
          {damagedEntries.map((entry) => (
            <RepairRow key={entry.asset.id} entry={entry} />
          ))}
        </ListGroup>
      </ScreenScrollView>
    </StackScreen>
  );
}

function RepairRow({ entry }: { readonly entry: AssetEntry }): ReactElement {
  const { t } = useTranslation(['checkout', 'common']);
  const { asset } = entry;
  const [openTask] =
    useDatabaseQuery(['openRepairTasks', asset.id], (reader) =>
      findRows(reader, 'tasks', { asset_id: asset.id, type: 'service', status: ['open', 'in_progress'] }),
    ).data ?? [];

  function openTaskForm(): void {
    const title = t('repair.taskTitle', { description: asset.description }).slice(0, LIMITS.nameLength);
    router.push({ pathname: '/task/new', params: { assetId: asset.id, type: 'service', title } });
  }

  const label = t(openTask ? 'repair.view' : 'repair.create');
  return (
    <AssetRow
      asset={asset}
      thumbnailSize="medium"
      subtitle={t(`common:conditions.${getEntryCondition(entry)}`)}
      badge={null}
      button={
        <Button
          variant="secondary"
          size="small"
          label={label}
          accessibilityLabel={`${label} ${asset.code}`}
          onPress={openTask ? () => router.push(`/task/${openTask.id}`) : openTaskForm}
        />
      }
    >
      {openTask ? <Pill tone="success" icon="checkmark" label={t('repair.planned')} /> : null}
    </AssetRow>
  );
}
