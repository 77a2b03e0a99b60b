import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RegisterAssetForm, type FormStart, type SubmitIntent } from '@/components/assets/RegisterAssetForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StackScreen } from '@/components/ui/StackScreen';
import { EMPTY_ASSET_FORM, getNextAssetFormValues, type AssetFormValues } from '@/domain/assets/asset-form';
import { getCategoryFields, type CategoryForms } from '@/domain/assets/custom-inputs';
import { useWatchedPosition } from '@/hooks/position/useWatchedPosition';
import type { Draft } from '@/hooks/useDraft';
import { useToast } from '@/hooks/useToast';
import { navigateBack } from '@/utils/navigate-back';

type RegisterAssetSeriesProps = {
  readonly draft: Draft<AssetFormValues>;
  /** From a scanned code, a location or a duplicated asset. */
  readonly prefill: AssetFormValues | null;
  readonly categoryForms: CategoryForms;
  readonly returnsOnSave: boolean;
};

/** Null when there is both a draft and a prefill, and the user must choose. */
function findFirstStart(
  draftValues: AssetFormValues | null,
  prefill: AssetFormValues | null,
): FormStart | null {
  if (draftValues === null) return { source: 'prefill', values: prefill ?? EMPTY_ASSET_FORM };
  const isSameAsset = prefill === null || (prefill.code !== '' && prefill.code === draftValues.code);
  return isSameAsset ? { source: 'draft', values: draftValues } : null;
}

/** Registers assets one after another, with one position watch for all of them. */
export function RegisterAssetSeries({
  draft: { initialValue: draftValues, saveDraft },
  prefill,
  categoryForms,
  returnsOnSave,
}: RegisterAssetSeriesProps): ReactElement {
  const { t } = useTranslation('assets');
  const toast = useToast();
  const positionFix = useWatchedPosition();
  const [start, setStart] = useState(() => findFirstStart(draftValues, prefill));
  // The prefill follows a draft that the user chose to finish first.
  const [isPrefillDeferred, setIsPrefillDeferred] = useState(start === null);
  const [savedCount, setSavedCount] = useState(0);

  function openPrefill(): void {
    setIsPrefillDeferred(false);
    setStart(findFirstStart(null, prefill));
  }

  function startOver(): void {
    saveDraft(null);
    openPrefill();
  }

  function finishAsset(assetId: string, values: AssetFormValues, intent: SubmitIntent): void {
    toast.showSuccess(t('form.registered', { code: values.code.trim() }));
    if (isPrefillDeferred) {
      openPrefill();
      setSavedCount(savedCount + 1);
    } else if (intent === 'addNext') {
      const fields = getCategoryFields(categoryForms, values.category_id);
      setStart({ source: 'previousAsset', values: getNextAssetFormValues(values, fields) });
      setSavedCount(savedCount + 1);
    } else if (returnsOnSave) {
      navigateBack();
    } else {
      router.replace(`/asset/${assetId}`);
    }
  }

  if (start === null) {
    return (
      <StackScreen title={t('register')} navigation="close">
        <ScreenScrollView>
          <EmptyState
            icon="document-text-outline"
            title={t('form.unfinishedTitle')}
            message={[draftValues?.code, draftValues?.description].filter(Boolean).join(' · ')}
            action={{
              label: t('form.continueDraft'),
              onPress: () => setStart(findFirstStart(draftValues, null)),
            }}
            secondaryAction={{ label: t('form.discardDraft'), onPress: startOver }}
          />
        </ScreenScrollView>
      </StackScreen>
    );
  }

  return (
    <RegisterAssetForm
      key={`${start.source}-${savedCount}`}
      title={savedCount === 0 ? t('register') : t('form.registerWithCount', { count: savedCount })}
      start={start}
      categoryForms={categoryForms}
      positionFix={positionFix}
      canAddNext={!returnsOnSave && !isPrefillDeferred}
      saveDraft={saveDraft}
      onStartOver={startOver}
      onSaved={finishAsset}
    />
  );
}
