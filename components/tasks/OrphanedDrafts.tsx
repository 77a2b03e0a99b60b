import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { listOrphanedDrafts } from '@/db/tasks/list-orphaned-drafts';
import { hasNoteContent } from '@/domain/tasks/build-note-action';
import { buildOrphanedDraftAction, type OrphanedDraft } from '@/domain/tasks/task-drafts';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useQueueChanges } from '@/hooks/useQueueChanges';
import { useToast } from '@/hooks/useToast';
import { confirmDiscard } from '@/store/confirm-discard';

function OrphanedDraftCard({ draft }: { readonly draft: OrphanedDraft }): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const { queueChanges } = useQueueChanges();
  const toast = useToast();
  const { key: draftKey, taskTitle, note } = draft;

  async function sendDraft(): Promise<void> {
    const isSaved = await queueChanges({ ...buildOrphanedDraftAction(draft), draftKey });
    if (isSaved) toast.showSuccess(t('orphanedDraft.saved'));
  }

  async function discardDraft(): Promise<void> {
    if (await confirmDiscard()) await queueChanges({ draftKey });
  }

  return (
    <Card style={styles.card}>
      <View accessible>
        <Text variant="headline">{t('orphanedDraft.title')}</Text>
        <Text variant="caption" tone="secondary">
          {t('orphanedDraft.message', { title: taskTitle })}
        </Text>
      </View>
      {note.text !== '' && <Text numberOfLines={6}>{note.text}</Text>}
      <PhotoStrip photos={note.photos} isScrollable />
      <ButtonRow>
        <Button
          variant="secondary"
          size="medium"
          label={t('common:actions.discard')}
          onPress={discardDraft}
        />
        <Button
          size="medium"
          label={t('orphanedDraft.send')}
          isDisabled={!hasNoteContent(note)}
          onPress={sendDraft}
        />
      </ButtonRow>
    </Card>
  );
}

/** A card for each unsent note or service report of a task that was reassigned. Usually nothing. */
export function OrphanedDrafts(): ReactElement {
  const drafts = useDatabaseQuery(['orphanedDrafts'], listOrphanedDrafts).data ?? [];
  return (
    <>
      {drafts.map((draft) => (
        <OrphanedDraftCard key={draft.key} draft={draft} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
});
