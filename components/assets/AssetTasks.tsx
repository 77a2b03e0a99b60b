import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AssetTaskList } from '@/components/tasks/AssetTaskList';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Text } from '@/components/ui/Text';
import { isAssetEditable } from '@/domain/assets/is-asset-editable';
import type { Asset } from '@/domain/rows';
import { usePermission } from '@/hooks/useProfile';

export function AssetTasks({ asset }: { readonly asset: Asset }): ReactElement {
  const { t } = useTranslation(['assets', 'tasks']);
  const canManageTasks = usePermission('manageTasks');
  const route = `/task/new?assetId=${asset.id}`;

  return (
    <>
      <AssetTaskList
        assetId={asset.id}
        emptyState={
          <Text tone="secondary">{t(canManageTasks ? 'detail.noTasks' : 'detail.noOwnTasks')}</Text>
        }
      />
      {canManageTasks && isAssetEditable(asset) && (
        <ButtonRow>
          <Button
            variant="secondary"
            size="medium"
            label={t('tasks:tasks.create')}
            onPress={() => router.push(route)}
          />
          <Button
            variant="secondary"
            size="medium"
            label={t('tasks:services.create')}
            onPress={() => router.push(`${route}&type=service`)}
          />
        </ButtonRow>
      )}
    </>
  );
}
