import { dequal } from 'dequal/lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FIELD_TYPE_ICONS } from '@/components/templates/field-type-icons';
import { TemplatePreview } from '@/components/templates/TemplatePreview';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Field } from '@/components/ui/Field';
import { ListGroup } from '@/components/ui/ListGroup';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { findTextError } from '@/domain/assets/custom-inputs';
import { FIELD_TYPES, parseOptions } from '@/domain/assets/template-fields';
import { LIMITS } from '@/domain/limits';
import type { FormField } from '@/domain/rows';
import { useInputErrorMessage } from '@/hooks/useInputErrorMessage';
import { confirmDiscard } from '@/store/confirm-discard';

type TemplateFieldSheetProps = {
  readonly isOpen: boolean;
  /** Read when the component mounts. */
  readonly initialField: FormField;
  /** The template's current fields. They include `initialField` unless it is new. */
  readonly fields: readonly FormField[];
  /** Assets may hold values of a saved field's type. */
  readonly isTypeFixed: boolean;
  readonly onSave: (field: FormField) => void;
  readonly onRemove: () => void;
  readonly onClose: () => void;
};

export function TemplateFieldSheet({
  isOpen,
  initialField,
  fields,
  isTypeFixed,
  onSave,
  onRemove,
  onClose,
}: TemplateFieldSheetProps): ReactElement {
  const { t } = useTranslation(['templates', 'common']);
  const getErrorMessage = useInputErrorMessage();
  const [input, setInput] = useState({ ...initialField, optionsText: initialField.options.join('\n') });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { key, label, type, required, optionsText } = input;
  const options = type === 'choice' ? parseOptions(optionsText) : [];
  const field: FormField = { key, label: label.trim(), type, required, options };
  const isNew = initialField.label === '';

  const isLabelUsed = fields.some(
    (other) => other.key !== key && other.label.toLowerCase() === field.label.toLowerCase(),
  );
  const labelError = isLabelUsed
    ? t('field.labelUsed')
    : getErrorMessage(findTextError(label, true, LIMITS.nameLength));
  const optionsError = type === 'choice' && options.length === 0 ? t('field.noOptions') : undefined;

  function saveField(): void {
    setIsSubmitted(true);
    if (labelError || optionsError) return;
    onSave(field);
    onClose();
  }

  async function closeSheet(): Promise<void> {
    if (dequal(field, initialField) || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t(isNew ? 'field.new' : 'field.edit')}
      onClose={() => void closeSheet()}
      footer={
        <ButtonRow>
          {!isNew && <Button variant="danger" label={t('common:actions.remove')} onPress={onRemove} />}
          <Button label={t(isNew ? 'common:actions.add' : 'common:actions.done')} onPress={saveField} />
        </ButtonRow>
      }
    >
      <TextField
        label={t('field.label')}
        autoFocus={isNew}
        value={label}
        error={isSubmitted ? labelError : undefined}
        onChangeText={(text) => setInput({ ...input, label: text })}
      />
      <Field label={t('field.type')} hint={isTypeFixed ? t('field.typeFixed') : undefined}>
        <ChipRow>
          {(isTypeFixed ? [type] : FIELD_TYPES).map((value) => (
            <Chip
              key={value}
              role="radio"
              icon={FIELD_TYPE_ICONS[value]}
              label={t(`types.${value}`)}
              isSelected={value === type}
              onPress={() => setInput({ ...input, type: value })}
            />
          ))}
        </ChipRow>
      </Field>
      {type === 'choice' && (
        <TextField
          label={t('field.options')}
          hint={t(isTypeFixed ? 'field.savedOptionsHint' : 'field.optionsHint')}
          multiline
          value={optionsText}
          error={isSubmitted ? optionsError : undefined}
          onChangeText={(text) => setInput({ ...input, optionsText: text })}
        />
      )}
      <ListGroup>
        <SwitchRow
          label={t('field.required')}
          description={t('field.requiredHint')}
          isOn={required}
          onChange={(isOn) => setInput({ ...input, required: isOn })}
        />
      </ListGroup>
      <TemplatePreview key={type} fields={[{ ...field, label: field.label || t('field.new') }]} />
    </Sheet>
  );
}
