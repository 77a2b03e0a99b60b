import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PositionStatus } from '@/components/checkout/PositionStatus';
import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { listLocationAncestry } from '@/db/locations/location-tree';
import type { RunWithProgress } from '@/db/verification/runs';
import { findExcessDistance } from '@/domain/position/find-excess-distance';
import { toPositionStamp } from '@/domain/position/position-stamp';
import { getProgressRatio } from '@/domain/verification/get-progress-ratio';
import type { PositionFix } from '@/hooks/position/usePositionFix';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useRow } from '@/hooks/useRow';

type ScannerStatusProps = {
  readonly run: RunWithProgress;
  readonly roomId: string | null;
  readonly fix: PositionFix;
  readonly onRoomPress: () => void;
};

type PositionWarningProps = { readonly locationId: string; readonly fix: PositionFix };

/** Says when scans get no position, or one that is far from `locationId`. Neither stops the scanning. */
function PositionWarning({ locationId, fix }: PositionWarningProps): ReactElement | null {
  const { t } = useTranslation('verification');
  const { data: ancestry = [] } = useDatabaseQuery(['scannerAncestry', locationId], (reader) =>
    listLocationAncestry(reader, locationId),
  );

  if (fix.status === 'pending') return null;
  if (fix.status !== 'found') return <PositionStatus fix={fix} />;
  if (findExcessDistance(toPositionStamp(fix.position), ancestry) === null) return null;
  return (
    <Banner tone="warning" icon="navigate" message={t('scanner.farAway', { name: ancestry[0]?.name })} />
  );
}

/** The top of the scanner's panel: the current room and the run's progress. */
export function ScannerStatus({ run, roomId, fix, onRoomPress }: ScannerStatusProps): ReactElement {
  const { t } = useTranslation('verification');
  const room = useRow('locations', roomId).data?.name;
  const progress = t('run.progress', { found: run.found_count, expected: run.expected_count });

  return (
    <>
      <View style={styles.status}>
        <View style={styles.row}>
          <Chip
            icon="location"
            trailingIcon="chevron-down"
            label={room ?? t('scanner.chooseRoom')}
            accessibilityLabel={room && t('scanner.changeRoom', { room })}
            onPress={onRoomPress}
          />
          <Text variant="labelStrong">{progress}</Text>
        </View>
        <ProgressBar ratio={getProgressRatio(run)} label={progress} />
      </View>
      <PositionWarning locationId={roomId ?? run.location_id} fix={fix} />
    </>
  );
}

const styles = StyleSheet.create({
  // The chip's touch target is taller than the chip.
  status: { gap: SPACING.xs, marginTop: -SPACING.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
