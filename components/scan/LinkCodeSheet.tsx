import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AssetPickerSheet } from '@/components/assets/AssetPickerSheet';
import type { Asset } from '@/domain/rows';
import { useQueueChanges } from '@/hooks/useQueueChanges';
import { useToast } from '@/hooks/useToast';

type LinkCodeSheetProps = {
  /** Null closes the sheet. */
  readonly code: string | null;
  readonly onLinked: (asset: Asset) => void;
  readonly onClose: () => void;
};

/** Adds `code` to the alternate codes of an asset that the user picks. */
export function LinkCodeSheet({ code, onLinked, onClose }: LinkCodeSheetProps): ReactElement {
  const { t } = useTranslation('scan');
  const { queueChanges } = useQueueChanges();
  const toast = useToast();

  async function linkCode(asset: Asset): Promise<void> {
    if (code === null) return;
    const payload = { alternate_codes: [...asset.alternate_codes, code] };
    if (!(await queueChanges({ changes: [{ type: 'assets.update', record_id: asset.id, payload }] }))) return;
    toast.showSuccess(t('link.saved', { code, description: asset.description }));
    onLinked(asset);
  }

  return (
    <AssetPickerSheet
      isOpen={code !== null}
      title={t('link.title', { code })}
      onSelect={linkCode}
      onClose={onClose}
    />
  );
}
