import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { getToneColor, Text, type TextTone } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import type { Theme } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'danger';

export type ButtonProps = {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: ButtonVariant;
  /** `small` is the pill for rows and cards. */
  readonly size?: 'large' | 'medium' | 'small';
  readonly icon?: IconName;
  readonly trailingIcon?: IconName;
  readonly isLoading?: boolean;
  readonly isDisabled?: boolean;
  /** Replaces `label` for screen readers when several buttons share it. */
  readonly accessibilityLabel?: string;
  readonly style?: StyleProp<ViewStyle>;
};

const CONTENT_TONES: Record<ButtonVariant, TextTone> = {
  primary: 'onPrimary',
  secondary: 'default',
  text: 'brand',
  danger: 'danger',
};

const BORDER_WIDTH = 1;

const LABEL_VARIANTS = { large: 'headline', medium: 'bodyStrong', small: 'control' } as const;

function getSurfaceStyle({ colors, tones }: Theme, variant: ButtonVariant): ViewStyle {
  switch (variant) {
    case 'primary':
      return { backgroundColor: colors.primary };
    case 'secondary':
      return {
        backgroundColor: colors.surface,
        borderColor: colors.buttonBorder,
        borderWidth: BORDER_WIDTH,
        // Keeps the height equal to that of the borderless variants.
        paddingVertical: SPACING.sm - BORDER_WIDTH,
      };
    case 'danger':
      return { backgroundColor: tones.danger.tint };
    case 'text':
      return { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.xs };
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  // The label of a disabled main button often gives the reason, so it stays legible.
  const isMuted = isDisabled && variant === 'primary';
  const mutedStyle = { opacity: 1, backgroundColor: theme.colors.fill };
  const tone = isMuted ? 'secondary' : CONTENT_TONES[variant];
  const iconSize = size === 'small' ? 16 : 19;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], getSurfaceStyle(theme, variant), isMuted && mutedStyle, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={getToneColor(theme, tone)} />}
      {icon && !isLoading && <Icon name={icon} size={iconSize} tone={tone} />}
      <Text variant={LABEL_VARIANTS[size]} tone={tone} isCentered numberOfLines={3} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} tone={tone} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minWidth: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  large: { minHeight: SIZES.button, borderRadius: RADII.button },
  medium: { minHeight: SIZES.input, borderRadius: RADII.input },
  small: {
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    borderRadius: RADII.full,
    gap: 6,
    paddingHorizontal: 14,
  },
  label: { flexShrink: 1 },
});
