import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/components/photos/PhotoImage';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { TILE_SIZES } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { RADII, SPACING } from '@/constants/layout';
import { useAccount } from '@/context/AccountContext';
import type { QueuedUpload } from '@/db/sync/queue-overview';
import type { RecordNames } from '@/db/sync/record-names';
import { useDescriptionContext } from '@/hooks/sync/useDescriptionContext';
import { useSyncActivity } from '@/hooks/sync/useSyncStatus';
import { useAction } from '@/hooks/useAction';
import { useFailureMessage } from '@/hooks/useFailureMessage';
import { useQueueChanges } from '@/hooks/useQueueChanges';
import { MAX_UPLOAD_FAILURES } from '@/services/sync/upload-photos';
import { requestConfirmation } from '@/store/feedback-store';

type UploadRowProps = { readonly upload: QueuedUpload; readonly names: RecordNames };

export function UploadRow({ upload, names }: UploadRowProps): ReactElement {
  const { t, format } = useDescriptionContext(names);
  const getFailureMessage = useFailureMessage();
  const retry = useAction(useAccount().retryPhotos);
  const { queueChanges } = useQueueChanges();
  const isUploading = useSyncActivity(({ uploadingPhotoId }) => uploadingPhotoId === upload.id);
  const subject = names[upload.subject_id];
  const name = subject?.code ?? subject?.name ?? t('unknownRecord');
  const title = t(upload.is_signature ? 'uploads.signature' : 'uploads.photo', { name });
  const thumbnail = <PhotoImage photoId={upload.id} style={styles.thumbnail} />;

  async function confirmAndDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('uploads.discardTitle'),
      message: t('uploads.discardMessage'),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
    });
    if (isConfirmed)
      await queueChanges({ changes: [{ type: 'photos.delete', record_id: upload.id, payload: {} }] });
  }

  if (upload.state !== 'failed') {
    return (
      <ListRow
        title={title}
        subtitle={format.formatDateTime(upload.taken_at)}
        leading={thumbnail}
        keepsLeading
        badge={
          isUploading ? (
            <Pill tone="info" label={t('uploads.uploading')} />
          ) : (
            <Pill label={t('waiting.queued')} />
          )
        }
      />
    );
  }

  const isRefused = upload.error_code !== null && upload.failure_count < MAX_UPLOAD_FAILURES;
  return (
    <ListRow
      title={title}
      subtitle={
        isRefused && upload.error_code
          ? getFailureMessage({ error_code: upload.error_code })
          : t('uploads.failed', { count: upload.failure_count })
      }
      subtitleTone="danger"
      leading={thumbnail}
      keepsLeading
    >
      <View style={styles.actions}>
        <ButtonRow>
          <Button
            variant="secondary"
            size="small"
            label={t('common:actions.retry')}
            onPress={() => retry.run(upload.id)}
          />
          <Button
            variant="secondary"
            size="small"
            label={t('common:actions.discard')}
            onPress={confirmAndDiscard}
          />
        </ButtonRow>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: TILE_SIZES.medium, height: TILE_SIZES.medium, borderRadius: RADII.tile },
  actions: { maxWidth: 320, paddingTop: SPACING.sm },
});
