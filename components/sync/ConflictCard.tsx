import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { compareConflict, type ComparedValue } from '@/components/sync/compare-conflict';
import { RefusalHeading } from '@/components/sync/RefusalHeading';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/layout';
import type { RefusedChanges } from '@/db/sync/queue-overview';
import type { PendingChange } from '@/domain/changes/change';
import { useDescriptionContext } from '@/hooks/sync/useDescriptionContext';
import { useResolveChange } from '@/hooks/sync/useResolveChange';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useTheme } from '@/hooks/useTheme';

type ConflictCardProps = Pick<RefusedChanges, 'names' | 'fieldsByCategory'> & {
  readonly change: PendingChange;
  /** Set on the record's own screen, which already names it. */
  readonly isSubjectHidden: boolean;
};

export function ConflictCard({
  change,
  names,
  fieldsByCategory,
  isSubjectHidden,
}: ConflictCardProps): ReactElement {
  const context = useDescriptionContext(names);
  const { t, format } = context;
  const { resolve } = useResolveChange(change.id);
  const isCompact = useIsCompact();
  const { mine, server, canKeepMine, keepMineEffect } = compareConflict(change, context, fieldsByCategory);
  const { changed_by_user_id, changed_at } = change.problem ?? {};
  const subject = isSubjectHidden ? undefined : (names[change.subject_id] ?? names[change.record_id]);
  const colleagueName = names[changed_by_user_id ?? '']?.name ?? t('conflict.someone');
  const explanation = t('conflict.alsoChanged', { name: colleagueName });
  const note = canKeepMine ? keepMineEffect : t('conflict.noLongerApplies');

  return (
    <Card>
      <RefusalHeading
        title={subject?.name ?? t('conflict.title')}
        code={subject?.code}
        subtitle={changed_at ? `${explanation} · ${format.formatDateTime(changed_at)}` : explanation}
      />
      <View style={[styles.sides, !isCompact && styles.sideBySide]}>
        <ConflictSide title={t('conflict.mine')} values={mine} />
        <ConflictSide title={t('conflict.server')} values={server} />
      </View>
      {note !== undefined && (
        <Text variant="caption" tone="secondary">
          {note}
        </Text>
      )}
      <ButtonRow>
        {canKeepMine && (
          <Button
            size="medium"
            label={t('conflict.keepMine')}
            onPress={() => resolve({ kind: 'keep_mine' })}
          />
        )}
        <Button
          variant="secondary"
          size="medium"
          label={t('conflict.useServer')}
          onPress={() => resolve({ kind: 'discard' })}
        />
      </ButtonRow>
    </Card>
  );
}

type ConflictSideProps = { readonly title: string; readonly values: readonly ComparedValue[] };

function ConflictSide({ title, values }: ConflictSideProps): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  return (
    <View
      role="group"
      aria-label={title}
      style={[styles.side, !isCompact && styles.column, { backgroundColor: colors.background }]}
    >
      <Text variant="labelStrong" tone="secondary">
        {title}
      </Text>
      {values.map(({ label, value }, index) => (
        <View key={index} accessible>
          <Text variant="caption" tone="secondary">
            {label}
          </Text>
          <Text variant="bodyStrong">{value}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sides: { gap: SPACING.md },
  sideBySide: { flexDirection: 'row' },
  side: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.input },
  column: { flex: 1 },
});
