import { BlurView } from 'expo-blur';
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

type TranslucentSurfaceProps = {
  readonly borderRadius: number;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
};

/** Liquid Glass where iOS has it. Elsewhere a nearly opaque fill, because Android does not blur. */
export function TranslucentSurface({ borderRadius, style, children }: TranslucentSurfaceProps): ReactElement {
  const { colors, shadows, isDark } = useTheme();
  const scheme = isDark ? 'dark' : 'light';

  if (isLiquidGlassAvailable()) {
    return (
      <GlassView colorScheme={scheme} style={[{ borderRadius }, style]}>
        {children}
      </GlassView>
    );
  }

  return (
    <View style={[{ borderRadius, boxShadow: shadows.floating }, style]}>
      <BlurView tint={scheme} style={[styles.layer, { borderRadius }]} />
      <View
        style={[
          styles.layer,
          styles.fill,
          { borderRadius, backgroundColor: colors.glass, borderColor: colors.border },
        ]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
  fill: { borderWidth: 1 },
});
