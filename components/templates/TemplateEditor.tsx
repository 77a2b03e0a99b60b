import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryIconField } from '@/components/templates/CategoryIconField';
import { TemplateFieldList } from '@/components/templates/TemplateFieldList';
import { TemplateFieldSheet } from '@/components/templates/TemplateFieldSheet';
import { TemplatePreview } from '@/components/templates/TemplatePreview';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/ServicesContext';
import { buildTemplateChanges, putField, type TemplateDraft } from '@/domain/assets/template-fields';
import type { FormField } from '@/domain/rows';
import { useQueueChanges } from '@/hooks/useQueueChanges';
import { useToast } from '@/hooks/useToast';
import { confirmDiscard } from '@/store/confirm-discard';
import { requestConfirmation } from '@/store/feedback-store';
import { navigateBack } from '@/utils/navigate-back';

type TemplateEditorProps = {
  readonly initialDraft: TemplateDraft;
  readonly draftKey: string;
  readonly saveDraft: (draft: TemplateDraft | null) => void;
};

/** `openCount` remounts the sheet, so that each opening starts from `field`. */
type FieldSheetState = { field: FormField; isOpen: boolean; openCount: number };

export function TemplateEditor({ initialDraft, draftKey, saveDraft }: TemplateEditorProps): ReactElement {
  const { t } = useTranslation(['templates', 'common']);
  const { createUuid } = useServices();
  const toast = useToast();
  const { queueChanges, isSaving } = useQueueChanges();
  const [newTemplateId] = useState(createUuid);
  const [draft, setDraft] = useState(initialDraft);
  const [sheet, setSheet] = useState<FieldSheetState | null>(null);
  const { category, template, icon, fields } = draft;
  const changes = buildTemplateChanges(draft, newTemplateId);

  const openSheet = (field: FormField): void =>
    setSheet({ field, isOpen: true, openCount: (sheet?.openCount ?? 0) + 1 });
  const closeSheet = (): void => setSheet(sheet && { ...sheet, isOpen: false });
  const isSavedField = (field: FormField): boolean =>
    template?.fields.some(({ key }) => key === field.key) ?? false;

  function updateDraft(values: Partial<TemplateDraft>): void {
    const nextDraft = { ...draft, ...values };
    setDraft(nextDraft);
    saveDraft(buildTemplateChanges(nextDraft, newTemplateId).length > 0 ? nextDraft : null);
  }

  async function removeField(field: FormField): Promise<void> {
    const confirmation = {
      title: t('field.removeTitle', { label: field.label }),
      message: t('field.removeMessage'),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    };
    if (isSavedField(field) && !(await requestConfirmation(confirmation))) return;
    updateDraft({ fields: fields.filter(({ key }) => key !== field.key) });
    closeSheet();
  }

  async function saveTemplate(): Promise<void> {
    if (!(await queueChanges({ changes, draftKey }))) return;
    if (changes.length > 0) toast.showSuccess(t('saved', { name: category.name }));
    navigateBack();
  }

  async function closeEditor(): Promise<void> {
    if (changes.length > 0 && !(await confirmDiscard())) return;
    saveDraft(null);
    navigateBack();
  }

  return (
    <FormScreen
      title={category.name}
      onBack={() => void closeEditor()}
      footer={<Button label={t('save')} isLoading={isSaving} onPress={() => void saveTemplate()} />}
    >
      <CategoryIconField icon={icon} onChange={(name) => updateDraft({ icon: name })} />
      <SectionHeader title={t('fields')} />
      <Text variant="caption" tone="secondary">
        {t('fieldsHint')}
      </Text>
      <TemplateFieldList
        fields={fields}
        onReorder={(movedFields) => updateDraft({ fields: movedFields })}
        onEdit={openSheet}
        onAdd={() => openSheet({ key: createUuid(), label: '', type: 'text', required: false, options: [] })}
      />
      {fields.length > 0 && <TemplatePreview fields={fields} />}
      {sheet && (
        <TemplateFieldSheet
          key={sheet.openCount}
          isOpen={sheet.isOpen}
          initialField={sheet.field}
          fields={fields}
          isTypeFixed={isSavedField(sheet.field)}
          onSave={(field) => updateDraft({ fields: putField(fields, field) })}
          onRemove={() => void removeField(sheet.field)}
          onClose={closeSheet}
        />
      )}
    </FormScreen>
  );
}
