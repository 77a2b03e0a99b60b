import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { usePhotoPicker, type PhotoPickerOptions } from '@/hooks/photos/usePhotoPicker';

type PhotoSourceSheetProps = PhotoPickerOptions & { readonly isOpen: boolean; readonly onClose: () => void };

/** Offers the camera and the gallery. Keep it mounted and toggle `isOpen`: the picker opens after it has closed. */
export function PhotoSourceSheet({ isOpen, onClose, ...options }: PhotoSourceSheetProps): ReactElement {
  const { t } = useTranslation(['photos', 'errors']);
  const { addPhotos } = usePhotoPicker(options);
  const isDisabled = options.remainingCount <= 0;

  return (
    <ActionSheet
      isOpen={isOpen}
      title={t('add')}
      subtitle={isDisabled ? t('errors:photo_limit_reached') : undefined}
      actions={[
        { label: t('take'), icon: 'camera-outline', isDisabled, onPress: () => addPhotos('camera') },
        { label: t('choose'), icon: 'images-outline', isDisabled, onPress: () => addPhotos('gallery') },
      ]}
      onClose={onClose}
    />
  );
}
