import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoCapture } from '@/components/photos/PhotoCapture';
import { ActionSheet } from '@/components/ui/ActionSheet';
import type { PhotoTarget } from '@/hooks/photos/usePhotoImport';
import { usePhotoPicker } from '@/hooks/photos/usePhotoPicker';

type PhotoSourceSheetProps = PhotoTarget & { readonly isOpen: boolean; readonly onClose: () => void };

/** Offers the camera and the gallery. Keep it mounted and toggle `isOpen`: either opens after it has closed. */
export function PhotoSourceSheet({ isOpen, onClose, ...target }: PhotoSourceSheetProps): ReactElement {
  const { t } = useTranslation(['photos', 'errors']);
  const openGallery = usePhotoPicker(target);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const isDisabled = target.remainingCount <= 0;

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        title={t('add')}
        subtitle={isDisabled ? t('errors:photo_limit_reached') : undefined}
        actions={[
          { label: t('take'), icon: 'camera-outline', isDisabled, onPress: () => setIsCameraOpen(true) },
          { label: t('choose'), icon: 'images-outline', isDisabled, onPress: openGallery },
        ]}
        onClose={onClose}
      />
      <PhotoCapture {...target} isOpen={isCameraOpen} onClose={() => setIsCameraOpen(false)} />
    </>
  );
}
