import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { RADII, SPACING } from '@/constants/layout';
import { MAX_CONSTRAINED_FONT_SCALE, TEXT_VARIANTS } from '@/constants/typography';
import { useServices } from '@/context/ServicesContext';
import { formatQuantityInput, stepQuantity } from '@/domain/stock/quantity';
import { useLanguage } from '@/hooks/useLanguage';
import { useTheme } from '@/hooks/useTheme';

export type QuantityInputProps = {
  readonly ref?: Ref<TextInput>;
  readonly text: string;
  readonly onChangeText: (text: string) => void;
  readonly onSubmitEditing?: () => void;
};

type QuantityStepperProps = QuantityInputProps & {
  /** For screen readers. */
  readonly label: string;
  readonly error: string | null;
};

const BUTTON_SIZE = 56;
const MAX_TEXT_LENGTH = 20;

/** Shrinks a long number, so that it fits between the buttons at 320 pt. */
function getFontSize(text: string): number {
  if (text.length <= 3) return TEXT_VARIANTS.largeNumber.fontSize;
  return text.length <= 6 ? 32 : 18;
}

/** A large decimal input between a minus and a plus button. */
export function QuantityStepper({
  ref,
  label,
  error,
  text,
  onChangeText,
  onSubmitEditing,
}: QuantityStepperProps): ReactElement {
  const { t } = useTranslation('stock');
  const { colors, tones, isDark } = useTheme();
  const { playHaptic } = useServices();
  const language = useLanguage();

  function applyStep(step: number): void {
    playHaptic('selection');
    onChangeText(formatQuantityInput(stepQuantity(text, step), language));
  }

  return (
    <Field label={label} isLabelHidden error={error}>
      <View style={styles.row}>
        <IconButton
          icon="remove"
          label={t('quantity.decrease')}
          variant="fill"
          size={BUTTON_SIZE}
          onPress={() => applyStep(-1)}
        />
        <TextInput
          ref={ref}
          aria-label={label}
          accessibilityHint={error ?? undefined}
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmitEditing}
          inputMode="decimal"
          returnKeyType="done"
          selectTextOnFocus
          maxLength={MAX_TEXT_LENGTH}
          maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholder={t('quantity.placeholder')}
          placeholderTextColor={colors.secondaryText}
          style={[
            styles.input,
            text === ''
              ? [styles.emptyInput, { borderColor: colors.strongBorder }]
              : { fontSize: getFontSize(text) },
            { color: error ? tones.danger.foreground : colors.text },
          ]}
        />
        <IconButton
          icon="add"
          label={t('quantity.increase')}
          variant="fill"
          size={BUTTON_SIZE}
          onPress={() => applyStep(1)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 70,
    padding: 0,
    borderRadius: RADII.input,
    textAlign: 'center',
    fontFamily: TEXT_VARIANTS.largeNumber.fontFamily,
    fontVariant: TEXT_VARIANTS.largeNumber.fontVariant,
  },
  emptyInput: { fontSize: TEXT_VARIANTS.headline.fontSize, borderWidth: 1, borderStyle: 'dashed' },
});
