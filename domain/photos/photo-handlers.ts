import type { ChangeHandlers } from '@/domain/changes/change-handler';
import { RuleError } from '@/domain/changes/rule-error';
import { hasPermission } from '@/domain/has-permission';

export const PHOTO_HANDLERS = {
  'photos.delete': {
    async validate(rows, { record_id }, actor) {
      const photo = await rows.findRow('photos', record_id);
      // Anyone edits an asset's photos. Every other photo is evidence of what its author saw or signed for.
      const isEvidence = photo !== null && photo.parent_type !== 'asset';
      if (isEvidence && photo.by_user_id !== actor.id && !hasPermission(actor.role, 'manageOrganisation')) {
        throw new RuleError('forbidden');
      }
      const asset = photo?.parent_type === 'asset' ? await rows.findRow('assets', photo.parent_id) : null;
      if (asset?.status === 'disposed') throw new RuleError('asset_disposed');
    },
    async apply(rows, { record_id }) {
      const coveredAssets = await rows.findRows('assets', { cover_photo_id: record_id });
      await rows.putRows(
        'assets',
        coveredAssets.map((asset) => ({ ...asset, cover_photo_id: null })),
      );
      await rows.deleteRows('photos', [record_id]);
    },
  },
} satisfies ChangeHandlers;
