import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PhotoImage } from '@/components/photos/PhotoImage';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/layout';
import { FIXED_COLORS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type SignatureImageProps = { readonly photoId: string; readonly height?: number };

/** A saved signature, uncropped. It opens at full screen. */
export function SignatureImage({ photoId, height = 80 }: SignatureImageProps): ReactElement {
  const { t } = useTranslation('checkout');
  const borderColor = useTheme().colors.border;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable aria-label={t('signature.view')} onPress={() => setIsOpen(true)} style={styles.button}>
        <PhotoImage photoId={photoId} contentFit="contain" style={[styles.image, { height, borderColor }]} />
      </Touchable>
      <PhotoViewer
        photos={[{ id: photoId }]}
        openIndex={isOpen ? 0 : null}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
  image: { aspectRatio: 1.6, borderRadius: RADII.tile, borderWidth: 1, backgroundColor: FIXED_COLORS.white },
});
