import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DisposeSheet } from '@/components/assets/DisposeSheet';
import { ExtendSheet } from '@/components/checkout/ExtendSheet';
import { PhotoSourceSheet } from '@/components/photos/PhotoSourceSheet';
import { LabelSheet } from '@/components/transfer/LabelSheet';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { VerifyAssetSheet } from '@/components/verification/VerifyAssetSheet';
import type { AssetSummary } from '@/db/assets/asset-summaries';
import { isAssetEditable } from '@/domain/assets/is-asset-editable';
import { hasOpenCheckOut } from '@/domain/checkout/apply-movement';
import { LIMITS } from '@/domain/limits';
import { useAssetDeletion } from '@/hooks/assets/useAssetDeletion';
import { useAssetPhotos } from '@/hooks/assets/useAssetPhotos';
import { usePermission } from '@/hooks/useProfile';

export type AssetSheetName = 'menu' | 'photo' | 'verify' | 'extend' | 'label' | 'dispose';

type AssetSheetsProps = {
  readonly asset: AssetSummary;
  readonly openSheet: AssetSheetName | null;
  readonly onOpenSheet: (name: AssetSheetName | null) => void;
};

/** The sheets of Asset detail. They are outside its two layouts, so that rotation keeps their input. */
export function AssetSheets({ asset, openSheet, onOpenSheet }: AssetSheetsProps): ReactElement {
  const { t } = useTranslation(['assets', 'photos', 'transfer', 'common']);
  const canRetire = usePermission('retireAssets');
  const { photos, addPhotos } = useAssetPhotos(asset);
  const { deleteAsset } = useAssetDeletion(asset);
  const isEditable = isAssetEditable(asset);
  const getSheetProps = (name: AssetSheetName) => ({
    isOpen: openSheet === name,
    onClose: () => onOpenSheet(null),
  });

  return (
    <>
      <ActionSheet
        {...getSheetProps('menu')}
        title={asset.description}
        subtitle={asset.code}
        actions={[
          isEditable && {
            label: t('actions.verify'),
            description: t('actions.verifyHint'),
            icon: 'shield-checkmark-outline',
            onPress: () => onOpenSheet('verify'),
          },
          isEditable && {
            label: t('photos:add'),
            icon: 'camera-outline',
            onPress: () => onOpenSheet('photo'),
          },
          isEditable &&
            hasOpenCheckOut(asset) && {
              label: t('actions.transfer'),
              icon: 'people-outline',
              onPress: () => router.push(`/check-out?assetId=${asset.id}`),
            },
          {
            label: t('actions.duplicate'),
            description: t('actions.duplicateHint'),
            icon: 'copy-outline',
            onPress: () => router.push(`/asset/new?duplicateOf=${asset.id}`),
          },
          asset.deleted_at === null && {
            label: t('transfer:labels.printOne'),
            icon: 'qr-code-outline',
            onPress: () => onOpenSheet('label'),
          },
          canRetire &&
            isEditable && {
              label: t('dispose.title'),
              description: t('dispose.hint'),
              icon: 'archive-outline',
              isDestructive: true,
              onPress: () => onOpenSheet('dispose'),
            },
          canRetire &&
            asset.deleted_at === null && {
              label: t('common:actions.delete'),
              description: t('delete.hint'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => void deleteAsset(),
            },
        ]}
      />
      <PhotoSourceSheet
        {...getSheetProps('photo')}
        remainingCount={LIMITS.photoCount - photos.length}
        onAdd={addPhotos}
      />
      <VerifyAssetSheet {...getSheetProps('verify')} asset={asset} />
      <ExtendSheet {...getSheetProps('extend')} asset={asset} />
      <LabelSheet
        {...getSheetProps('label')}
        subtitle={asset.code}
        selection={{ kind: 'assets', ids: [asset.id] }}
      />
      <DisposeSheet {...getSheetProps('dispose')} asset={asset} />
    </>
  );
}
