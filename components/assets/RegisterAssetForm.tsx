import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AssetFormFields } from '@/components/assets/AssetFormFields';
import { PositionStatus } from '@/components/checkout/PositionStatus';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FormScreen } from '@/components/ui/FormScreen';
import { useServices } from '@/context/ServicesContext';
import { buildAssetPayload, findAssetFormErrors, type AssetFormValues } from '@/domain/assets/asset-form';
import { getCategoryFields, type CategoryForms } from '@/domain/assets/custom-inputs';
import { attachPhotos } from '@/domain/photos/draft-photo';
import { useDistanceConfirmation } from '@/hooks/position/useDistanceConfirmation';
import type { PositionFix } from '@/hooks/position/usePositionFix';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useQueueChanges } from '@/hooks/useQueueChanges';
import { confirmDiscard } from '@/store/confirm-discard';

export const REGISTER_DRAFT_KEY = 'asset:new';

/** What follows a save. */
export type SubmitIntent = 'close' | 'addNext';

/** Where the first values of a form come from. */
export type FormStart = { source: 'prefill' | 'draft' | 'previousAsset'; values: AssetFormValues };

type RegisterAssetFormProps = {
  readonly title: string;
  readonly start: FormStart;
  readonly categoryForms: CategoryForms;
  readonly positionFix: PositionFix;
  readonly canAddNext: boolean;
  readonly saveDraft: (values: AssetFormValues | null) => void;
  readonly onStartOver: () => void;
  readonly onSaved: (assetId: string, values: AssetFormValues, intent: SubmitIntent) => void;
};

/** The form of one asset. The next asset mounts a new one. */
export function RegisterAssetForm({
  title,
  start,
  categoryForms,
  positionFix,
  canAddNext,
  saveDraft,
  onStartOver,
  onSaved,
}: RegisterAssetFormProps): ReactElement {
  const { t } = useTranslation(['assets', 'common']);
  const { createUuid, playHaptic } = useServices();
  const [assetId] = useState(createUuid);
  const intentRef = useRef<SubmitIntent>('close');
  const confirmDistance = useDistanceConfirmation();
  const { queueChanges } = useQueueChanges({
    onFailure({ error_code }) {
      // The code field already says so.
      if (error_code === 'duplicate_code') playHaptic('error');
      return error_code === 'duplicate_code';
    },
  });

  const listFields = (values: AssetFormValues) => getCategoryFields(categoryForms, values.category_id);

  async function saveAsset(values: AssetFormValues): Promise<void> {
    const stamp = positionFix.getStamp();
    const payload = { ...buildAssetPayload(values, listFields(values)), movement_id: createUuid(), ...stamp };
    const isLocationConfirmed =
      start.source === 'previousAsset' && payload.location_id === start.values.location_id;
    if (!isLocationConfirmed && !(await confirmDistance(payload.location_id, stamp))) return;
    const isSaved = await queueChanges({
      changes: [{ type: 'assets.insert', record_id: assetId, payload }],
      photos: attachPhotos(values.photos, 'asset', assetId),
      draftKey: REGISTER_DRAFT_KEY,
    });
    if (isSaved) onSaved(assetId, values, intentRef.current);
  }

  const form = useDraftForm({
    draft: { initialValue: start.source === 'draft' ? start.values : null, saveDraft },
    createValues: () => start.values,
    findErrors: (values) => findAssetFormErrors(values, listFields(values)),
    onSubmit: saveAsset,
  });

  function submitForm(intent: SubmitIntent): void {
    intentRef.current = intent;
    form.submit();
  }

  async function startOver(): Promise<void> {
    if (await confirmDiscard()) onStartOver();
  }

  return (
    <FormScreen
      title={title}
      submitCount={form.submitCount}
      onBack={form.close}
      footer={
        <ButtonRow>
          {canAddNext && (
            <Button
              variant="secondary"
              label={t('form.saveAndAddNext')}
              onPress={() => submitForm('addNext')}
            />
          )}
          <Button label={t('common:actions.save')} onPress={() => submitForm('close')} />
        </ButtonRow>
      }
    >
      {start.source === 'draft' && (
        <Banner
          tone="brand"
          message={t('form.draftRestored')}
          action={{ label: t('form.startOver'), onPress: () => void startOver() }}
        />
      )}
      <AssetFormFields
        assetId={assetId}
        form={form}
        categoryForms={categoryForms}
        isScannerInitiallyOpen={start.source === 'previousAsset'}
      />
      <PositionStatus fix={positionFix} />
    </FormScreen>
  );
}
