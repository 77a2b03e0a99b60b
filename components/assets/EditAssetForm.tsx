import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AssetFormFields } from '@/components/assets/AssetFormFields';
import { PositionStatus } from '@/components/checkout/PositionStatus';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { useServices } from '@/context/ServicesContext';
import {
  findAssetFormErrors,
  listEditedFields,
  toAssetFormValues,
  type AssetFormErrors,
  type AssetFormValues,
} from '@/domain/assets/asset-form';
import { buildEditChanges, listExtraPhotos, type AssetEditDraft } from '@/domain/assets/build-edit-changes';
import { getCategoryFields, type CategoryForms } from '@/domain/assets/custom-inputs';
import { attachPhotos, type DraftPhoto } from '@/domain/photos/draft-photo';
import type { Asset } from '@/domain/rows';
import { useDistanceConfirmation } from '@/hooks/position/useDistanceConfirmation';
import { usePositionFix } from '@/hooks/position/usePositionFix';
import type { Draft } from '@/hooks/useDraft';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useQueueChanges } from '@/hooks/useQueueChanges';
import { useToast } from '@/hooks/useToast';
import { trackSingleFix, type PositionTracker } from '@/services/position/track-position';
import { navigateBack } from '@/utils/navigate-back';

type EditAssetFormProps = {
  readonly asset: Asset;
  readonly photos: readonly DraftPhoto[];
  readonly categoryForms: CategoryForms;
  readonly draftKey: string;
  readonly draft: Draft<AssetEditDraft>;
};

/** An edit that moves nothing needs no position, so it asks for no permission. */
const trackNoPosition: PositionTracker = () => () => undefined;

export function EditAssetForm({
  asset,
  photos,
  categoryForms,
  draftKey,
  draft,
}: EditAssetFormProps): ReactElement {
  const { t } = useTranslation(['assets', 'common']);
  const { createUuid } = useServices();
  const toast = useToast();
  const confirmDistance = useDistanceConfirmation();
  const { queueChanges } = useQueueChanges({
    onFailure: ({ error_code }) => error_code === 'duplicate_code',
  });
  const [movementId] = useState(createUuid);
  const [start] = useState((): AssetEditDraft => {
    const values = toAssetFormValues(asset, photos);
    return draft.initialValue ?? { baseAsset: asset, baseValues: values, values };
  });
  const { baseValues } = start;
  const listFields = (values: AssetFormValues) => getCategoryFields(categoryForms, values.category_id);
  const form = useDraftForm<AssetFormValues, AssetFormErrors>({
    draft: {
      initialValue: draft.initialValue?.values ?? null,
      saveDraft: (values) => draft.saveDraft(values && { ...start, values }),
    },
    createValues: () => baseValues,
    findErrors: (values) =>
      findAssetFormErrors(values, listEditedFields(listFields(values), baseValues, values)),
    onSubmit: saveAsset,
  });
  const isMoved = form.values.location_id !== baseValues.location_id;
  const positionFix = usePositionFix(isMoved ? trackSingleFix : trackNoPosition);

  async function saveAsset(values: AssetFormValues): Promise<void> {
    const changes = buildEditChanges({ ...start, values }, listFields(values));
    if (isMoved && values.location_id !== null) {
      const stamp = positionFix.getStamp();
      if (!(await confirmDistance(values.location_id, stamp))) return;
      changes.push({
        type: 'movements.insert',
        record_id: movementId,
        payload: {
          asset_id: asset.id,
          base_movement_id: asset.custody_movement_id,
          kind: 'move',
          to_location_id: values.location_id,
          ...stamp,
        },
      });
    }
    const newPhotos = attachPhotos(listExtraPhotos(values, baseValues), 'asset', asset.id);
    if (!(await queueChanges({ changes, photos: newPhotos, draftKey }))) return;
    if (changes.length + newPhotos.length > 0) toast.showSuccess(t('form.saved'));
    navigateBack();
  }

  return (
    <FormScreen
      title={t('edit')}
      submitCount={form.submitCount}
      onBack={form.close}
      footer={
        <>
          {isMoved && <PositionStatus fix={positionFix} />}
          <Button
            label={t(isMoved ? 'form.saveAndMove' : 'common:actions.save')}
            onPress={() => form.submit()}
          />
        </>
      }
    >
      {draft.initialValue !== null && <Banner tone="brand" message={t('form.draftRestored')} />}
      <AssetFormFields assetId={asset.id} form={form} categoryForms={categoryForms} />
    </FormScreen>
  );
}
