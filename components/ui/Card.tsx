import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

type CardProps = {
  readonly children: ReactNode;
  /** Makes the whole card a button. */
  readonly onPress?: () => void;
  readonly accessibilityLabel?: string;
  readonly isSelected?: boolean;
  readonly style?: StyleProp<ViewStyle>;
};

export function Card({
  children,
  onPress,
  accessibilityLabel,
  isSelected = false,
  style,
}: CardProps): ReactElement {
  const { colors, tones, shadows } = useTheme();
  const backgroundColor = isSelected ? tones.brand.tint : colors.surface;
  const cardStyle = [
    styles.card,
    { backgroundColor, borderColor: colors.border, boxShadow: shadows.card },
    style,
  ];

  if (onPress === undefined) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderWidth: 1, borderRadius: RADII.card },
});
