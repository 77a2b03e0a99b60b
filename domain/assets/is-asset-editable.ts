import type { Asset } from '@/domain/rows';

export function isAssetEditable(asset: Pick<Asset, 'deleted_at' | 'status'>): boolean {
  return asset.deleted_at === null && asset.status !== 'disposed';
}
