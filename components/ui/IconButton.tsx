import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import type { TextTone } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SIZES } from '@/constants/layout';
import { FIXED_COLORS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** `scrim` is for use over the camera or a photo. */
type IconButtonVariant = 'surface' | 'primary' | 'fill' | 'plain' | 'scrim';

type IconButtonProps = {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: IconButtonVariant;
  readonly tone?: TextTone;
  readonly size?: number;
  readonly isDisabled?: boolean;
};

const ICON_TONES: Record<IconButtonVariant, TextTone> = {
  surface: 'default',
  primary: 'onPrimary',
  fill: 'default',
  plain: 'secondary',
  scrim: 'white',
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  tone = ICON_TONES[variant],
  size = SIZES.touchTarget,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const surfaceStyles: Record<IconButtonVariant, ViewStyle> = {
    surface: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
    primary: { backgroundColor: colors.primary },
    fill: { backgroundColor: colors.fill, borderColor: colors.border, borderWidth: 1 },
    plain: {},
    scrim: { backgroundColor: FIXED_COLORS.scrim },
  };

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { width: size, height: size }, surfaceStyles[variant]]}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});
