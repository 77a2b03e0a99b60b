import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export const TILE_SIZES = { small: 36, medium: 40, large: 52, huge: 68 } as const;

type IconTileProps = {
  readonly icon: IconName;
  readonly tone?: Tone;
  readonly size?: keyof typeof TILE_SIZES;
};

export function IconTile({ icon, tone = 'brand', size = 'medium' }: IconTileProps): ReactElement {
  const backgroundColor = useTheme().tones[tone].tint;
  const width = TILE_SIZES[size];
  return (
    <View style={[styles.tile, { width, height: width, borderRadius: width * 0.28, backgroundColor }]}>
      <Icon name={icon} size={width / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
