import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { ListGroup } from '@/components/ui/ListGroup';
import { RADII, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

type SkeletonProps = { readonly width?: DimensionValue; readonly height?: number; readonly radius?: number };

const PULSE_DURATION_MS = 800;

export function Skeleton({ width = '100%', height = 14, radius = 6 }: SkeletonProps): ReactElement {
  const backgroundColor = useTheme().colors.fill;
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return <Animated.View style={[{ width, height, borderRadius: radius, backgroundColor }, pulseStyle]} />;
}

export function SkeletonList({ rowCount = 5 }: { readonly rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('states.loading')}>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={44} height={44} radius={RADII.tile} />
            <View style={styles.lines}>
              <Skeleton width="70%" />
              <Skeleton width="45%" height={11} />
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 14 },
  lines: { flex: 1, gap: SPACING.sm },
});
