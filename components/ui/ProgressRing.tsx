import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { clampRatio, getProgressAccessibilityProps, type ProgressProps } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { FONTS } from '@/constants/typography';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/hooks/useTheme';

export function ProgressRing({
  size = 100,
  ...props
}: ProgressProps & { readonly size?: number }): ReactElement {
  const { colors } = useTheme();
  const { formatPercent } = useFormat();
  const ratio = clampRatio(props.ratio);
  const strokeWidth = size / 10;
  const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  const fontSize = Math.max(size * 0.21, 11);

  return (
    <View {...getProgressAccessibilityProps(props)} style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.fill} />
          {ratio > 0 && (
            <Circle
              {...circle}
              stroke={colors.progress}
              strokeLinecap="round"
              strokeDasharray={[circumference * ratio, circumference]}
            />
          )}
        </Svg>
      </View>
      <Text
        allowFontScaling={false}
        style={{ fontFamily: FONTS.semibold, fontSize, lineHeight: fontSize * 1.3 }}
      >
        {formatPercent(ratio)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
});
