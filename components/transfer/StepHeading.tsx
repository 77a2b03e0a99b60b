import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

const STEP_NUMBERS = [1, 2, 3];

type StepHeadingProps = { readonly stepNumber: number; readonly title: string; readonly message: string };

export function StepHeading({ stepNumber, title, message }: StepHeadingProps): ReactElement {
  const { t } = useTranslation('transfer');
  const { colors } = useTheme();
  return (
    <View style={styles.heading}>
      <View
        accessible
        role="img"
        aria-label={t('import.step', { number: stepNumber, total: STEP_NUMBERS.length })}
        style={styles.steps}
      >
        {STEP_NUMBERS.map((number) => (
          <View
            key={number}
            style={[styles.step, { backgroundColor: number <= stepNumber ? colors.progress : colors.fill }]}
          />
        ))}
      </View>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text tone="secondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, marginBottom: SPACING.xs },
  steps: { flexDirection: 'row', gap: SPACING.xs, marginBottom: SPACING.md },
  step: { flex: 1, height: 4, borderRadius: RADII.full },
});
