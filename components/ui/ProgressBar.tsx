import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

export type ProgressProps = {
  /** From 0 to 1. NaN, the ratio of an empty total, counts as 0. */
  readonly ratio: number;
  /** For screen readers. */
  readonly label: string;
};

export function clampRatio(ratio: number): number {
  return Math.min(Math.max(ratio || 0, 0), 1);
}

export function getProgressAccessibilityProps({ ratio, label }: ProgressProps): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(clampRatio(ratio) * 100),
  };
}

export function ProgressBar(props: ProgressProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View {...getProgressAccessibilityProps(props)} style={[styles.track, { backgroundColor: colors.fill }]}>
      <View
        style={[styles.bar, { width: `${clampRatio(props.ratio) * 100}%`, backgroundColor: colors.progress }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', height: 7, overflow: 'hidden', borderRadius: RADII.full },
  bar: { height: '100%', borderRadius: RADII.full },
});
