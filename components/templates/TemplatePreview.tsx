import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CustomFieldInput } from '@/components/assets/CustomFieldInput';
import { Pill } from '@/components/ui/Pill';
import { RADII, SPACING } from '@/constants/layout';
import { FieldErrorContext } from '@/context/FieldErrorContext';
import { findCustomError, type CustomInputs } from '@/domain/assets/custom-inputs';
import type { FormField } from '@/domain/rows';
import { useInputErrorMessage } from '@/hooks/useInputErrorMessage';
import { useTheme } from '@/hooks/useTheme';

/** The fields as the asset form shows them. They can be tried out, and nothing entered here is saved. */
export function TemplatePreview({ fields }: { readonly fields: readonly FormField[] }): ReactElement {
  const { t } = useTranslation('templates');
  const { colors } = useTheme();
  const getErrorMessage = useInputErrorMessage();
  const [inputs, setInputs] = useState<CustomInputs>({});

  return (
    <View style={[styles.frame, { borderColor: colors.strongBorder }]}>
      <Pill tone="brand" icon="eye-outline" label={t('preview')} />
      <FieldErrorContext value={null}>
        {fields.map((field) => (
          <CustomFieldInput
            key={field.key}
            field={field}
            inputs={inputs}
            error={field.key in inputs ? getErrorMessage(findCustomError(field, inputs)) : undefined}
            onChange={setInputs}
          />
        ))}
      </FieldErrorContext>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    padding: SPACING.lg,
    gap: SPACING.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADII.card,
  },
});
