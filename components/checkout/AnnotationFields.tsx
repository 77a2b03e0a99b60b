import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoField } from '@/components/photos/PhotoField';
import { PhotoSourceSheet } from '@/components/photos/PhotoSourceSheet';
import { SignatureField } from '@/components/signature/SignatureField';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { TextField } from '@/components/ui/TextField';
import { LIMITS } from '@/domain/limits';
import type { MovementEditor } from '@/hooks/checkout/useMovementEditor';

type AnnotationFieldsProps = { readonly editor: MovementEditor; readonly recipientName: string | null };

/** The note, photos and signature that cover the whole batch. */
export function AnnotationFields({ editor, recipientName }: AnnotationFieldsProps): ReactElement {
  const { t } = useTranslation(['checkout', 'photos']);
  const { draft, eligibleEntries, setDetails, setSignature } = editor;
  const [isPhotoSheetOpen, setIsPhotoSheetOpen] = useState(false);
  const hasPhotos = draft.photos.length > 0;
  const receipt = t('checkOut.receipt', { count: eligibleEntries.length });

  return (
    <>
      <TextField
        label={t('form.note')}
        multiline
        maxLength={LIMITS.noteLength}
        value={draft.note}
        onChangeText={(note) => setDetails({ note })}
      />
      {hasPhotos && <PhotoField photos={draft.photos} onChange={(photos) => setDetails({ photos })} />}
      <ButtonRow>
        {!hasPhotos && (
          <Button
            variant="secondary"
            size="medium"
            icon="camera-outline"
            label={t('photos:add')}
            onPress={() => setIsPhotoSheetOpen(true)}
          />
        )}
        {draft.kind === 'check_out' && (
          <SignatureField
            signature={draft.signature}
            statement={recipientName === null ? receipt : `${recipientName} · ${receipt}`}
            onChange={setSignature}
          />
        )}
      </ButtonRow>
      <PhotoSourceSheet
        isOpen={isPhotoSheetOpen}
        remainingCount={LIMITS.photoCount - draft.photos.length}
        onAdd={(photos) => setDetails({ photos: [...draft.photos, ...photos] })}
        onClose={() => setIsPhotoSheetOpen(false)}
      />
    </>
  );
}
