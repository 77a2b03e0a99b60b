import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/layout';
import type { Schemas } from '@/domain/rows';
import { useTheme } from '@/hooks/useTheme';

type QuestionCardProps = {
  readonly question: string;
  /** The cell that the answer affects. */
  readonly cell: Schemas['ImportCell'];
  readonly children: ReactNode;
};

export function QuestionCard({ question, cell, children }: QuestionCardProps): ReactElement {
  const { t } = useTranslation('transfer');
  const { tones } = useTheme();
  return (
    <Card style={styles.card}>
      <Text variant="headline" role="heading">
        {question}
      </Text>
      <View style={[styles.cell, { backgroundColor: tones.brand.tint }]}>
        <Text variant="heading">{cell.value}</Text>
        <Text variant="caption" tone="brand">
          {t('import.cell', { row: cell.row, column: cell.column })}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  cell: { gap: 2, padding: SPACING.md, borderRadius: RADII.tile },
});
