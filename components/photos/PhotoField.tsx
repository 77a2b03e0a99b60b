import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddPhotoTile } from '@/components/photos/AddPhotoTile';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import type { PhotoActions } from '@/components/photos/PhotoViewer';
import { Field, type FieldProps } from '@/components/ui/Field';
import type { DraftPhoto } from '@/domain/photos/draft-photo';

type PhotoFieldProps = Partial<FieldProps> &
  Pick<PhotoActions, 'coverId' | 'onCoverChange'> & {
    /** May start with a record's saved photos. Pass the new ones through `attachPhotos` when saving. */
    readonly photos: readonly DraftPhoto[];
    readonly onChange: (photos: DraftPhoto[]) => void;
  };

/** The photos of a form: add from the camera or the gallery, view, remove, and optionally choose the cover. */
export function PhotoField({
  photos,
  onChange,
  coverId,
  onCoverChange,
  ...fieldProps
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation('photos');
  return (
    <Field label={t('label')} {...fieldProps}>
      <PhotoStrip
        photos={photos}
        hasRemoveButtons
        coverId={coverId}
        onCoverChange={onCoverChange}
        onRemove={(photoId) => onChange(photos.filter(({ id }) => id !== photoId))}
      >
        <AddPhotoTile photoCount={photos.length} onAdd={(added) => onChange([...photos, ...added])} />
      </PhotoStrip>
    </Field>
  );
}
