import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field, type FieldProps } from '@/components/ui/Field';
import { getInputBoxStyle } from '@/components/ui/get-input-box-style';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING } from '@/constants/layout';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useTheme } from '@/hooks/useTheme';

export type SelectFieldProps = FieldProps & {
  /** The text of the current choice. */
  readonly value: string | null | undefined;
  readonly placeholder?: string;
  readonly icon?: IconName;
  readonly isDisabled?: boolean;
  readonly onPress: () => void;
  /** Adds a clear button while there is a `value`. */
  readonly onClear?: () => void;
};

/** A field that opens a picker. Its accessible name is "label: value". */
export function SelectField({
  value,
  placeholder,
  icon,
  isDisabled,
  onPress,
  onClear,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const isCompact = useIsCompact();
  const text = value || (placeholder ?? t('form.choose'));
  const isClearable = onClear !== undefined && Boolean(value);

  return (
    <Field {...fieldProps}>
      <View style={getInputBoxStyle(theme, Boolean(fieldProps.error))}>
        <Touchable
          aria-label={t('form.labelWithValue', { label: fieldProps.label, value: text })}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={styles.button}
        >
          {icon && <Icon name={icon} size={18} tone="secondary" />}
          <Text tone={value ? 'default' : 'secondary'} numberOfLines={isCompact ? 4 : 2} style={styles.value}>
            {text}
          </Text>
          {!isClearable && <Icon name="chevron-down" size={16} />}
        </Touchable>
        {isClearable && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label={t('form.clearField', { label: fieldProps.label })}
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: SIZES.input - 2,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
  },
  value: { flex: 1 },
});
