import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import type { StoreBalance } from '@/db/stock/stock-items';
import { useQuantityText } from '@/hooks/stock/useQuantityText';
import { useTheme } from '@/hooks/useTheme';

type SourceFieldProps = {
  readonly balances: readonly StoreBalance[];
  readonly sourceId: string | null;
  readonly unit: string;
  readonly onChange: (sourceId: string) => void;
};

/** Chooses among the stores that have the item, each shown with its balance. */
export function SourceField({ balances, sourceId, unit, onChange }: SourceFieldProps): ReactElement {
  const { t } = useTranslation('stock');
  const { tones } = useTheme();
  const getQuantityText = useQuantityText();
  const sources = balances.filter(({ quantity, location_id }) => quantity > 0 || location_id === sourceId);

  if (sources.length === 0) return <Text tone="danger">{t('item.noStock')}</Text>;
  return (
    <Field label={t('form.source')}>
      <View role="radiogroup" aria-label={t('form.source')}>
        {sources.map(({ location_id, location_name, quantity }) => {
          const isSelected = location_id === sourceId;
          return (
            <Touchable
              key={location_id}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(location_id)}
              style={[styles.option, isSelected && { backgroundColor: tones.brand.tint }]}
            >
              <Icon
                name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                tone={isSelected ? 'brand' : 'secondary'}
              />
              <View style={styles.labels}>
                <Text style={styles.name}>{location_name}</Text>
                <Text variant="bodyStrong">{getQuantityText(quantity, unit)}</Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.tile,
  },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  name: { flexShrink: 1 },
});
