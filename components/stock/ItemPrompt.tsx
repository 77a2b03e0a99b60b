import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';

type ItemPromptProps = {
  readonly title: string;
  readonly message: string;
  readonly isComplete?: boolean;
  readonly onScan: () => void;
  readonly onPick: () => void;
};

/** Stands in for the quantity card until an item is scanned or picked. */
export function ItemPrompt({
  title,
  message,
  isComplete = false,
  onScan,
  onPick,
}: ItemPromptProps): ReactElement {
  const { t } = useTranslation('stock');
  return (
    <Card>
      <View style={styles.row}>
        <IconTile
          icon={isComplete ? 'checkmark-done' : 'barcode-outline'}
          tone={isComplete ? 'success' : 'brand'}
        />
        <View accessible style={styles.text}>
          <Text variant="headline">{title}</Text>
          <Text variant="caption" tone="secondary">
            {message}
          </Text>
        </View>
      </View>
      <ButtonRow>
        <Button variant="secondary" size="medium" icon="search" label={t('item.pick')} onPress={onPick} />
        <Button
          variant={isComplete ? 'secondary' : 'primary'}
          size="medium"
          icon="scan"
          label={t('item.scan')}
          onPress={onScan}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
