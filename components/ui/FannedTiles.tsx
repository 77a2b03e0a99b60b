import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { RADII } from '@/constants/layout';
import type { Tone } from '@/constants/theme';

type FannedTilesProps = {
  readonly icon: IconName;
  readonly tone?: Tone;
  /** Without these the picture is one tile. */
  readonly sideIcons?: readonly [IconName, IconName];
};

export function FannedTiles({ icon, tone, sideIcons }: FannedTilesProps): ReactElement {
  return (
    <View aria-hidden style={styles.picture}>
      {sideIcons && (
        <>
          <Card style={[styles.sideTile, styles.leftTile]}>
            <IconTile icon={sideIcons[0]} tone="info" size="large" />
          </Card>
          <Card style={[styles.sideTile, styles.rightTile]}>
            <IconTile icon={sideIcons[1]} tone="warning" size="large" />
          </Card>
        </>
      )}
      <Card style={styles.centerTile}>
        <IconTile icon={icon} tone={tone} size="huge" />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center', alignItems: 'center', width: 220, height: 116 },
  centerTile: { padding: 17, borderRadius: RADII.sheet },
  sideTile: { position: 'absolute', top: 26, padding: 12, borderRadius: 22 },
  leftTile: { left: 4, transform: [{ rotate: '-12deg' }] },
  rightTile: { right: 4, transform: [{ rotate: '12deg' }] },
});
