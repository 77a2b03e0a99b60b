import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { isAssetEditable } from '@/domain/assets/is-asset-editable';
import { hasOpenCheckOut } from '@/domain/checkout/apply-movement';
import type { Asset } from '@/domain/rows';
import { useAssetDeletion } from '@/hooks/assets/useAssetDeletion';
import { usePermission } from '@/hooks/useProfile';

type AssetAction = { label: string; icon: IconName; onPress(): void };

/** An action is absent when the asset's state or the user's role rules it out. */
export type AssetActions = { primary?: AssetAction; move?: AssetAction; edit?: AssetAction };

export function useAssetActions(asset: Asset): AssetActions {
  const { t } = useTranslation(['assets', 'common']);
  const canRestore = usePermission('retireAssets') && asset.deleted_at !== null;
  const { restoreAsset } = useAssetDeletion(asset);

  if (canRestore) {
    return {
      primary: {
        label: t('actions.restore'),
        icon: 'arrow-undo-outline',
        onPress: () => void restoreAsset(),
      },
    };
  }
  if (!isAssetEditable(asset)) return {};

  const openRoute = (route: string) => () => router.push(`${route}?assetId=${asset.id}`);
  return {
    primary: hasOpenCheckOut(asset)
      ? { label: t('actions.checkIn'), icon: 'log-in-outline', onPress: openRoute('/check-in') }
      : { label: t('actions.checkOut'), icon: 'log-out-outline', onPress: openRoute('/check-out') },
    move: { label: t('actions.move'), icon: 'swap-horizontal', onPress: openRoute('/move') },
    edit: {
      label: t('common:actions.edit'),
      icon: 'create-outline',
      onPress: () => router.push(`/asset/${asset.id}/edit`),
    },
  };
}
