import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QuantityLabel } from '@/components/stock/QuantityLabel';
import { UnconfirmedCalls } from '@/components/stock/UnconfirmedCalls';
import { OnlineButton } from '@/components/sync/OnlineButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { QueryState } from '@/components/ui/QueryState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { listTaskParts } from '@/db/stock/ledger-entries';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

type TaskPartsProps = {
  readonly taskId: string;
  /** Hides "Add part", for a job that is done or cancelled. */
  readonly isReadOnly?: boolean;
};

/** The "Parts" section of a service job: its heading, its disbursements and "Add part". */
export function TaskParts({ taskId, isReadOnly = false }: TaskPartsProps): ReactElement {
  const { t } = useTranslation('stock');
  const query = useDatabaseQuery(['taskParts', taskId], (reader) => listTaskParts(reader, taskId));

  return (
    <View style={styles.section}>
      <SectionHeader title={t('parts.title')} />
      <UnconfirmedCalls />
      <QueryState query={query} isInline skeleton={<SkeletonList rowCount={1} />}>
        {(parts) =>
          parts.length === 0 ? (
            <Text tone="secondary">{t('parts.empty')}</Text>
          ) : (
            <ListGroup>
              {parts.map((part) => (
                <ListRow
                  key={part.id}
                  title={part.item_name ?? ''}
                  titleTone={part.is_reversed ? 'secondary' : 'default'}
                  code={part.item_code ?? undefined}
                  subtitle={part.location_name}
                  badge={part.is_reversed && <Pill label={t('ledger.reversed')} />}
                  leading={<IconTile icon="cube-outline" />}
                  trailing={<QuantityLabel quantity={-part.qty_change} unit={part.unit} />}
                  onPress={() => router.push(`/stock-item/${part.item_id}`)}
                />
              ))}
            </ListGroup>
          )
        }
      </QueryState>
      {!isReadOnly && (
        <OnlineButton
          variant="secondary"
          size="medium"
          icon="add"
          label={t('parts.add')}
          onPress={() => router.push({ pathname: '/disburse', params: { taskId } })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
});
