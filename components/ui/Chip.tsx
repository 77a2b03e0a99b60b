import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

type ChipProps = {
  readonly label: string;
  readonly onPress: () => void;
  readonly isSelected?: boolean;
  readonly icon?: IconName;
  /** `chevron-down` for a chip that opens a picker, `close` for one that removes itself. */
  readonly trailingIcon?: IconName;
  /** `radio` and `checkbox` announce `isSelected`. */
  readonly role?: 'button' | 'radio' | 'checkbox';
  readonly accessibilityLabel?: string;
};

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  trailingIcon,
  role = 'button',
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const tone = isSelected ? 'onPrimary' : 'default';

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          { backgroundColor: isSelected ? colors.primary : colors.surface, borderColor: colors.border },
        ]}
      >
        {icon && <Icon name={icon} size={15} tone={tone} />}
        <Text variant="control" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} tone={tone} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, maxWidth: 280, paddingVertical: SPACING.xs },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderRadius: RADII.full,
  },
  label: { flexShrink: 1 },
});
