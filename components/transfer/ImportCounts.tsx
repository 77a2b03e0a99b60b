import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { KeyValueRow } from '@/components/ui/KeyValueRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { ReviewedFile } from '@/hooks/transfer/useImportFlow';
import { useFormat } from '@/hooks/useFormat';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useIsTablet } from '@/hooks/useIsTablet';

const OUTCOMES = [
  { name: 'created', tone: 'success' },
  { name: 'updated', tone: 'info' },
  { name: 'unchanged', tone: 'default' },
  { name: 'refused', tone: 'danger' },
] as const;

const REFERENCES = ['locations', 'categories', 'people', 'custom_fields'] as const;

/** How many rows have each outcome, and which other records they add. */
export function ImportCounts({ file }: { readonly file: ReviewedFile }): ReactElement {
  const { t } = useTranslation('transfer');
  const { formatNumber } = useFormat();
  const isCompact = useIsCompact();
  const isTablet = useIsTablet();
  const { counts } = file.report;
  const addedReferences = REFERENCES.filter((name) => counts[name] > 0);
  const keptKey = file.options.type === 'assets' ? 'import.keptCustody' : 'import.keptBalances';

  return (
    <>
      <Card style={styles.outcomes}>
        {OUTCOMES.map(({ name, tone }) => (
          <View
            key={name}
            accessible
            role="group"
            aria-label={`${t(`import.counts.${name}`)}: ${formatNumber(counts[name])}`}
            style={[styles.outcome, isTablet && styles.tabletOutcome, isCompact && styles.compactOutcome]}
          >
            <Text variant="number" tone={counts[name] > 0 ? tone : 'secondary'}>
              {formatNumber(counts[name])}
            </Text>
            <Text variant="label" tone="secondary">
              {t(`import.counts.${name}`)}
            </Text>
          </View>
        ))}
      </Card>
      {counts.kept > 0 && <Banner tone="brand" message={t(keptKey, { count: counts.kept })} />}
      {addedReferences.length > 0 && (
        <>
          <SectionHeader size="small" title={t('import.alsoAdded')} />
          <ListGroup>
            {addedReferences.map((name) => (
              <KeyValueRow key={name} label={t(`import.counts.${name}`)} value={formatNumber(counts[name])} />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  outcomes: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  outcome: { flexGrow: 1, flexBasis: '40%' },
  tabletOutcome: { flexBasis: '20%' },
  compactOutcome: {
    flexBasis: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.md,
  },
});
