import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditAssetForm } from '@/components/assets/EditAssetForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StackScreen } from '@/components/ui/StackScreen';
import { getCategoryForms } from '@/db/assets/category-options';
import { listPhotos } from '@/db/photos/list-photos';
import { findRow } from '@/db/rows';
import type { AssetEditDraft } from '@/domain/assets/build-edit-changes';
import { isAssetEditable } from '@/domain/assets/is-asset-editable';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDraft } from '@/hooks/useDraft';

export function EditAssetScreen({ assetId }: { readonly assetId: string }): ReactElement {
  const { t } = useTranslation(['assets', 'errors']);
  const draftKey = `asset:${assetId}`;
  const draft = useDraft<AssetEditDraft>(draftKey);
  const query = useDatabaseQuery(['editAsset', assetId], async (reader) => {
    const asset = await findRow(reader, 'assets', assetId);
    return (
      asset && {
        asset,
        photos: await listPhotos(reader, [assetId]),
        categoryForms: await getCategoryForms(reader),
      }
    );
  });

  if (query.data && isAssetEditable(query.data.asset) && draft.isLoaded) {
    return <EditAssetForm {...query.data} draftKey={draftKey} draft={draft} />;
  }
  return (
    <StackScreen title={t('edit')} navigation="close">
      <QueryState query={query} notFoundTitle={t('detail.notFound')}>
        {({ asset }) =>
          !isAssetEditable(asset) && (
            <ScreenScrollView>
              <EmptyState
                icon="lock-closed-outline"
                tone="neutral"
                title={asset.description}
                message={t(asset.deleted_at === null ? 'errors:asset_disposed' : 'errors:asset_deleted')}
              />
            </ScreenScrollView>
          )
        }
      </QueryState>
    </StackScreen>
  );
}
