import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PhotoSourceSheet } from '@/components/photos/PhotoSourceSheet';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/layout';
import { MAX_CONSTRAINED_FONT_SCALE } from '@/constants/typography';
import { LIMITS } from '@/domain/limits';
import type { PhotoTarget } from '@/hooks/photos/usePhotoImport';
import { usePhotoTileSize } from '@/hooks/photos/usePhotoTileSize';
import { useTheme } from '@/hooks/useTheme';

type AddPhotoTileProps = {
  /** How many photos the record already has. The tile is hidden at the limit. */
  readonly photoCount: number;
  readonly onAdd: PhotoTarget['onAdd'];
};

export function AddPhotoTile({ photoCount, onAdd }: AddPhotoTileProps): ReactElement {
  const { t } = useTranslation('photos');
  const { colors } = useTheme();
  const size = usePhotoTileSize();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const remainingCount = LIMITS.photoCount - photoCount;

  return (
    <>
      {remainingCount > 0 && (
        <Touchable
          aria-label={t('add')}
          onPress={() => setIsSheetOpen(true)}
          style={[styles.tile, { width: size, height: size, borderColor: colors.strongBorder }]}
        >
          <Icon name="camera-outline" size={23} tone="secondary" />
          <Text
            variant="label"
            tone="secondary"
            isCentered
            maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
          >
            {t('usage', { number: photoCount, total: LIMITS.photoCount })}
          </Text>
        </Touchable>
      )}
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        remainingCount={remainingCount}
        onAdd={onAdd}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADII.tile,
  },
});
