import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MOVEMENT_MARKERS } from '@/components/checkout/movement-markers';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { SignatureImage } from '@/components/signature/SignatureImage';
import { SyncStatePill } from '@/components/sync/SyncStatePill';
import { Text } from '@/components/ui/Text';
import { TimelineItem } from '@/components/ui/TimelineItem';
import type { Movement } from '@/domain/rows';
import { useMovementText } from '@/hooks/checkout/useMovementText';
import { usePhotos } from '@/hooks/photos/usePhotos';

type MovementEntryProps = {
  readonly movement: Movement;
  readonly isLast?: boolean;
  /** Follows the heading, such as the asset in a person's history. */
  readonly children?: ReactNode;
};

const ATTACHMENT_SIZE = 64;

/** One movement in a timeline, with the note, photos and signature of its batch. */
export function MovementEntry({ movement, isLast, children }: MovementEntryProps): ReactElement {
  const { title, subtitle, detail } = useMovementText(movement);
  const attachments = usePhotos(movement.batch_id) ?? [];

  return (
    <TimelineItem {...MOVEMENT_MARKERS[movement.kind]} title={title} subtitle={subtitle} isLast={isLast}>
      {detail !== '' && (
        <Text variant="caption" tone="secondary" style={styles.detail}>
          {detail}
        </Text>
      )}
      {children}
      {movement.note !== '' && <Text selectable>{movement.note}</Text>}
      {attachments.length > 0 && (
        <PhotoStrip
          photos={attachments.filter(({ is_signature }) => !is_signature)}
          tileSize={ATTACHMENT_SIZE}
        >
          {attachments
            .filter(({ is_signature }) => is_signature)
            .map(({ id }) => (
              <SignatureImage key={id} photoId={id} height={ATTACHMENT_SIZE} />
            ))}
        </PhotoStrip>
      )}
      <SyncStatePill recordId={movement.id} />
    </TimelineItem>
  );
}

const styles = StyleSheet.create({
  detail: { marginTop: -6 },
});
