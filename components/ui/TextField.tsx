import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Field, type FieldProps } from '@/components/ui/Field';
import { getInputBoxStyle } from '@/components/ui/get-input-box-style';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text, type TextTone } from '@/components/ui/Text';
import { SIZES, SPACING } from '@/constants/layout';
import { FONTS, MAX_FONT_SCALE } from '@/constants/typography';
import { useAutoFocus } from '@/hooks/useAutoFocus';
import { useTheme } from '@/hooks/useTheme';

export type FieldAction = {
  readonly icon: IconName;
  readonly label: string;
  readonly tone?: TextTone;
  readonly onPress: () => void;
};

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style'> & {
    readonly ref?: Ref<TextInput>;
    readonly icon?: IconName;
    /** A unit shown after the value. */
    readonly suffix?: string;
    readonly action?: FieldAction;
    /** For codes: a monospaced font without autocorrection. */
    readonly isMono?: boolean;
    readonly isPassword?: boolean;
  };

const VERBATIM_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

export function TextField({
  ref,
  label,
  isLabelHidden,
  isRequired,
  error,
  warning,
  hint,
  style,
  icon,
  suffix,
  action,
  isMono = false,
  isPassword = false,
  autoFocus = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const hasNativeAutoFocus = useAutoFocus(inputRef, autoFocus);
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);

  return (
    <Field {...{ label, isLabelHidden, isRequired, error, warning, hint, style }}>
      <View style={[getInputBoxStyle(theme, Boolean(error), isFocused), icon && styles.boxWithIcon]}>
        {icon && <Icon name={icon} size={18} tone="secondary" />}
        <TextInput
          ref={inputRef}
          autoFocus={hasNativeAutoFocus}
          aria-label={label}
          accessibilityHint={error ?? undefined}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={theme.colors.secondaryText}
          keyboardAppearance={theme.isDark ? 'dark' : 'light'}
          secureTextEntry={isPassword && !isRevealed}
          {...((isMono || isPassword) && VERBATIM_INPUT_PROPS)}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            { color: theme.colors.text },
            icon && styles.inputWithIcon,
            isMono && styles.mono,
            inputProps.multiline && styles.multiline,
          ]}
        />
        {suffix !== undefined && (
          <Text tone="secondary" style={styles.suffix}>
            {suffix}
          </Text>
        )}
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'form.hidePassword' : 'form.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {action && <IconButton variant="plain" tone="brand" {...action} />}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxWithIcon: { paddingLeft: 14 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.input - 2,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    fontFamily: FONTS.regular,
    fontSize: 15,
  },
  inputWithIcon: { paddingLeft: 10, paddingRight: SPACING.xs },
  mono: { fontFamily: FONTS.mono },
  multiline: { minHeight: 76, maxHeight: 200, textAlignVertical: 'top' },
  suffix: { paddingRight: 14 },
});
