import { useForm, useStore } from '@tanstack/react-form';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScanSheet } from '@/components/scan/ScanSheet';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { FormScreen } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/context/ServicesContext';
import { LIMITS } from '@/domain/limits';
import type { StockItem } from '@/domain/rows';
import { findGs1Gtin } from '@/domain/scan/match-code';
import { buildItemChanges, parseReorderLevel, type ItemFormValues } from '@/domain/stock/item-form';
import { useQueueChanges } from '@/hooks/useQueueChanges';
import { useToast } from '@/hooks/useToast';
import { navigateBack } from '@/utils/navigate-back';

/** `baseItem` is the row as it was when the edit began, and null for a new item. */
export type ItemFormDraft = { baseItem: StockItem | null; values: ItemFormValues };

type StockItemFormProps = {
  readonly initialDraft: ItemFormDraft;
  readonly draftKey: string;
  readonly saveDraft: (draft: ItemFormDraft) => void;
};

const SUGGESTED_UNITS = ['each', 'boxes', 'pairs', 'litres', 'metres', 'kilograms'] as const;

export function StockItemForm({ initialDraft, draftKey, saveDraft }: StockItemFormProps): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  const { showSuccess } = useToast();
  const [{ baseItem, values: defaultValues }] = useState(initialDraft);
  const [newItemId] = useState(useServices().createUuid);
  const [isScanning, setIsScanning] = useState(false);
  const [isCodeTaken, setIsCodeTaken] = useState(false);
  const { queueChanges, isSaving } = useQueueChanges({
    onFailure({ error_code }) {
      setIsCodeTaken(error_code === 'duplicate_code');
      return error_code === 'duplicate_code';
    },
  });

  const form = useForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    listeners: { onChange: ({ formApi }) => saveDraft({ baseItem, values: formApi.state.values }) },
    async onSubmit({ value }) {
      if (!(await queueChanges({ changes: buildItemChanges(baseItem, newItemId, value), draftKey }))) return;
      showSuccess(t('itemForm.saved'));
      if (baseItem === null) router.replace(`/stock-item/${newItemId}`);
      else navigateBack();
    },
  });
  const submitCount = useStore(form.store, (state) => state.submissionAttempts);
  const requiredValidators = {
    onSubmit: ({ value }: { value: string }) => (value.trim() === '' ? t('common:form.required') : undefined),
  };

  function findReorderLevelError({ value }: { value: string }): string | undefined {
    const { error } = parseReorderLevel(value);
    return error === null ? undefined : t(`quantity.errors.${error}`);
  }

  return (
    <FormScreen
      title={t(baseItem === null ? 'itemForm.newTitle' : 'itemForm.editTitle')}
      submitCount={submitCount}
      footer={<Button label={t('itemForm.save')} isLoading={isSaving} onPress={form.handleSubmit} />}
    >
      <form.Field
        name="code"
        validators={requiredValidators}
        listeners={{ onChange: () => setIsCodeTaken(false) }}
      >
        {(field) => (
          <>
            <TextField
              label={t('itemForm.code')}
              isMono
              value={field.state.value}
              maxLength={LIMITS.codeLength}
              error={isCodeTaken ? t('itemForm.duplicateCode') : field.state.meta.errors[0]}
              action={{
                icon: 'barcode-outline',
                label: t('itemForm.scanCode'),
                onPress: () => setIsScanning(true),
              }}
              onChangeText={field.handleChange}
            />
            <ScanSheet
              isOpen={isScanning}
              onScan={(code) => field.handleChange(findGs1Gtin(code) ?? code)}
              onClose={() => setIsScanning(false)}
            />
          </>
        )}
      </form.Field>
      <form.Field name="name" validators={requiredValidators}>
        {(field) => (
          <TextField
            label={t('itemForm.name')}
            value={field.state.value}
            maxLength={LIMITS.nameLength}
            error={field.state.meta.errors[0]}
            onChangeText={field.handleChange}
          />
        )}
      </form.Field>
      <form.Field name="unit" validators={requiredValidators}>
        {(field) => (
          <>
            <TextField
              label={t('itemForm.unit')}
              autoCapitalize="none"
              value={field.state.value}
              maxLength={LIMITS.nameLength}
              error={field.state.meta.errors[0]}
              warning={baseItem && baseItem.unit !== field.state.value ? t('itemForm.unitWarning') : null}
              onChangeText={field.handleChange}
            />
            <ChipRow isScrollable>
              {SUGGESTED_UNITS.map((key) => t(`itemForm.units.${key}`)).map((unit) => (
                <Chip
                  key={unit}
                  role="radio"
                  label={unit}
                  isSelected={unit === field.state.value}
                  onPress={() => field.handleChange(unit)}
                />
              ))}
            </ChipRow>
          </>
        )}
      </form.Field>
      <form.Field name="reorderLevelText" validators={{ onChange: findReorderLevelError }}>
        {(field) => (
          <TextField
            label={t('itemForm.reorderLevel')}
            hint={t('itemForm.reorderLevelHint')}
            inputMode="decimal"
            value={field.state.value}
            error={field.state.meta.errors[0]}
            onChangeText={field.handleChange}
          />
        )}
      </form.Field>
    </FormScreen>
  );
}
