import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { RunPills } from '@/components/verification/RunPills';
import { SPACING } from '@/constants/layout';
import type { RunWithProgress } from '@/db/verification/runs';
import { getProgressRatio } from '@/domain/verification/get-progress-ratio';

type RunCardProps = {
  readonly run: RunWithProgress;
  /** Makes the card a smaller entry of a list. */
  readonly onPress?: () => void;
  readonly isSelected?: boolean;
};

const LARGE_RING_MIN_WIDTH = 360;

export function RunCard({ run, onPress, isSelected }: RunCardProps): ReactElement {
  const { t } = useTranslation('verification');
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < LARGE_RING_MIN_WIDTH;
  const isListEntry = onPress !== undefined;
  const progress = t('run.progress', { found: run.found_count, expected: run.expected_count });
  const details = [run.location_name !== run.name && run.location_name, run.assignee_names].filter(Boolean);

  return (
    <Card onPress={onPress} isSelected={isSelected} style={styles.card}>
      <ProgressRing
        ratio={getProgressRatio(run)}
        label={progress}
        size={isListEntry || isNarrow ? 64 : 100}
      />
      <View style={styles.text}>
        <Text
          role={isListEntry ? undefined : 'heading'}
          variant={isListEntry ? 'headline' : 'heading'}
          numberOfLines={isListEntry ? 3 : 5}
        >
          {run.name}
        </Text>
        <Text variant="label">{progress}</Text>
        {run.accounted_count > 0 && (
          <Text variant="caption" tone="secondary">
            {t('run.accountedCount', { count: run.accounted_count })}
          </Text>
        )}
        {details.length > 0 && (
          <Text variant="caption" tone="secondary" numberOfLines={isListEntry ? 2 : 3}>
            {details.join(' · ')}
          </Text>
        )}
        <View style={styles.pills}>
          <RunPills run={run} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1, gap: 2 },
  pills: { marginTop: SPACING.xs },
});
