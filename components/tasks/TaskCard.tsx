import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getCategoryIcon } from '@/components/assets/category-icons';
import { SyncStatePill } from '@/components/sync/SyncStatePill';
import { TaskDuePill } from '@/components/tasks/TaskDuePill';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE, TEXT_VARIANTS } from '@/constants/typography';
import type { TaskSummary } from '@/db/tasks/list-tasks';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useTheme } from '@/hooks/useTheme';

type TaskCardProps = {
  readonly task: TaskSummary;
  readonly isAssigneeShown: boolean;
  readonly isTypeShown: boolean;
  readonly isSelected: boolean;
  readonly onPress: () => void;
};

function getTaskIcon(task: TaskSummary, isTypeShown: boolean): IconName {
  if (task.type === 'service' && isTypeShown) return 'construct-outline';
  return task.asset_id === null ? 'document-text-outline' : getCategoryIcon(task.category_icon);
}

export function TaskCard({
  task,
  isAssigneeShown,
  isTypeShown,
  isSelected,
  onPress,
}: TaskCardProps): ReactElement {
  const { t } = useTranslation('tasks');
  const { tones } = useTheme();
  const isCompact = useIsCompact();
  const details = [
    task.asset_id === null && !isAssigneeShown ? t('card.noAsset') : task.asset_code,
    task.holder_name === null ? task.location_name : t('card.withHolder', { name: task.holder_name }),
    isTypeShown && task.type === 'service' && t('types.service'),
    task.note_count > 0 && t('card.noteCount', { count: task.note_count }),
    task.photo_count > 0 && t('card.photoCount', { count: task.photo_count }),
  ].filter(Boolean);

  return (
    <Card isSelected={isSelected} onPress={onPress} style={styles.card}>
      <View style={isCompact ? styles.stackedHeader : styles.header}>
        <View style={[styles.line, !isCompact && styles.fill]}>
          {task.is_unread && (
            <LineMarker variant="headline">
              <View
                role="img"
                aria-label={t('card.unread')}
                style={[styles.unreadDot, { backgroundColor: tones.brand.foreground }]}
              />
            </LineMarker>
          )}
          <Text variant="headline" numberOfLines={3} style={styles.fill}>
            {task.title}
          </Text>
        </View>
        <TaskDuePill task={task} />
      </View>
      {details.length > 0 && <DetailLine icon={getTaskIcon(task, isTypeShown)} text={details.join(' · ')} />}
      {isAssigneeShown && <DetailLine icon="person-outline" text={task.assignee_name ?? t('someone')} />}
      <SyncStatePill recordId={task.id} />
    </Card>
  );
}

type LineMarkerProps = { readonly variant: 'headline' | 'caption'; readonly children: ReactNode };

/** Centres `children` on the first line of the text beside it. */
function LineMarker({ variant, children }: LineMarkerProps): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View style={[styles.marker, { height: TEXT_VARIANTS[variant].lineHeight * fontScale }]}>{children}</View>
  );
}

function DetailLine({ icon, text }: { readonly icon: IconName; readonly text: string }): ReactElement {
  return (
    <View style={styles.line}>
      <LineMarker variant="caption">
        <Icon name={icon} size={14} tone="secondary" />
      </LineMarker>
      <Text variant="caption" tone="secondary" numberOfLines={3} style={styles.fill}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, marginBottom: SPACING.md, paddingVertical: 14 },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm, paddingBottom: 2 },
  stackedHeader: { gap: 6 },
  line: { flexDirection: 'row', gap: 7 },
  marker: { justifyContent: 'center' },
  fill: { flex: 1 },
  unreadDot: { width: 10, height: 10, marginHorizontal: 2, borderRadius: RADII.full },
});
