import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportSheet } from '@/components/transfer/ExportSheet';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import type { VerificationRun } from '@/domain/rows';
import { usePermission } from '@/hooks/useProfile';
import { useRunStatusChange } from '@/hooks/verification/useRun';
import { requestConfirmation } from '@/store/feedback-store';

export function RunMenu({ run }: { readonly run: VerificationRun }): ReactElement {
  const { t } = useTranslation(['verification', 'transfer', 'common']);
  const isManager = usePermission('manageRuns');
  const { changeStatus } = useRunStatusChange(run.id);
  const [isOpen, setIsOpen] = useState(false);
  const [isExportOpen, setIsExportOpen] = useState(false);

  async function cancelRun(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('cancel.title'),
      message: t('cancel.message'),
      confirmLabel: t('cancel.action'),
      cancelLabel: t('cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await changeStatus('closed', t('cancel.saved'));
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common:actions.more')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title={run.name}
        actions={[
          {
            label: t('run.viewSummary'),
            icon: 'stats-chart-outline',
            onPress: () => router.push(`/run/${run.id}/summary`),
          },
          isManager && {
            label: t('transfer:export.results'),
            icon: 'share-outline',
            onPress: () => setIsExportOpen(true),
          },
          isManager &&
            run.status !== 'closed' && {
              label: t('run.edit'),
              icon: 'create-outline',
              onPress: () => router.push(`/run/${run.id}/edit`),
            },
          isManager &&
            run.status === 'open' && {
              label: t('cancel.action'),
              icon: 'close-circle-outline',
              isDestructive: true,
              onPress: cancelRun,
            },
        ]}
        onClose={() => setIsOpen(false)}
      />
      <ExportSheet
        isOpen={isExportOpen}
        type="run"
        source={{ id: run.id, title: run.name }}
        onClose={() => setIsExportOpen(false)}
      />
    </>
  );
}
