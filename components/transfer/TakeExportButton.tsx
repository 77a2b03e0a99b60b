import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportSheet } from '@/components/transfer/ExportSheet';
import { IconButton } from '@/components/ui/IconButton';
import type { StockTake } from '@/domain/rows';
import { usePermission } from '@/hooks/useProfile';
import { useRow } from '@/hooks/useRow';

/** The header button of a take's review, for supervisors. */
export function TakeExportButton({
  take,
}: {
  readonly take: Pick<StockTake, 'id' | 'location_id'>;
}): ReactElement | null {
  const { t } = useTranslation('transfer');
  const canExport = usePermission('manageOrganisation');
  const storeName = useRow('locations', take.location_id).data?.name ?? '';
  const [isOpen, setIsOpen] = useState(false);
  if (!canExport) return null;
  return (
    <>
      <IconButton icon="share-outline" label={t('export.variances')} onPress={() => setIsOpen(true)} />
      <ExportSheet
        isOpen={isOpen}
        type="take"
        source={{ id: take.id, title: storeName }}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
