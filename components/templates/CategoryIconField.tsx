import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_ICONS, getCategoryIcon } from '@/components/assets/category-icons';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import { FIXED_COLORS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type CategoryIconFieldProps = { readonly icon: string | null; readonly onChange: (icon: string) => void };

/** Fits six icons, so that every row is full on a tablet. */
const GRID_MAX_WIDTH = 420;

export function CategoryIconField({ icon, onChange }: CategoryIconFieldProps): ReactElement {
  const { t } = useTranslation('templates');
  const { tones } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const selectedIcon = getCategoryIcon(icon);

  return (
    <>
      <ListGroup>
        <ListRow
          title={t('icon')}
          subtitle={t('iconHint')}
          leading={<IconTile icon={selectedIcon} size="large" />}
          keepsLeading
          hasChevron
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <Sheet isOpen={isOpen} title={t('icon')} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={t('icon')} style={styles.grid}>
          {CATEGORY_ICONS.map((name) => (
            <Touchable
              key={name}
              role="radio"
              aria-label={t(`icons.${name}`)}
              aria-checked={name === selectedIcon}
              onPress={() => {
                onChange(name);
                setIsOpen(false);
              }}
              style={[styles.option, name === selectedIcon && { borderColor: tones.brand.foreground }]}
            >
              <IconTile icon={name} size="large" />
            </Touchable>
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignSelf: 'center',
    gap: SPACING.sm,
    width: '100%',
    maxWidth: GRID_MAX_WIDTH,
  },
  option: { padding: 2, borderWidth: 2, borderRadius: RADII.card, borderColor: FIXED_COLORS.transparent },
});
