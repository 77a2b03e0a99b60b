import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/hooks/useTheme';

export type SegmentedOption<Value extends string> = { readonly value: Value; readonly label: string };

type SegmentedProps<Value extends string> = {
  /** For screen readers. Wrap the control in a `Field` for a visible label. */
  readonly label: string;
  readonly options: readonly SegmentedOption<Value>[];
  readonly value: Value | null;
  readonly isDisabled?: boolean;
  readonly onChange: (value: Value) => void;
};

/** A radio group of two to five options. It wraps when the labels do not fit. */
export function Segmented<Value extends string>({
  label,
  options,
  value,
  isDisabled,
  onChange,
}: SegmentedProps<Value>): ReactElement {
  const { colors } = useTheme();
  const { playHaptic } = useServices();
  // Without a selection, muted labels would make the control look disabled.
  const unselectedTone = value === null ? 'default' : 'secondary';

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && { backgroundColor: colors.primary }]}>
              <Text variant="labelStrong" tone={isSelected ? 'onPrimary' : unselectedTone} isCentered>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderRadius: 24,
  },
  segment: { flexGrow: 1, maxWidth: '100%', minHeight: SIZES.touchTarget, paddingVertical: SPACING.xs },
  thumb: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 5, borderRadius: RADII.full },
});
