import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/layout';
import { resolveConfirmation, useFeedbackStore } from '@/store/feedback-store';

/** Shows the dialog that `requestConfirmation` asked for. */
export function ConfirmDialog(): ReactElement {
  const { t } = useTranslation();
  const confirmation = useFeedbackStore((state) => state.confirmation);

  return (
    <Overlay
      isOpen={confirmation !== null}
      label={confirmation?.title ?? ''}
      slideDistance={SPACING.lg}
      onClose={() => resolveConfirmation(false)}
    >
      {confirmation && (
        <View style={styles.container}>
          <Card style={styles.dialog}>
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
              <Text role="heading" variant="heading">
                {confirmation.title}
              </Text>
              {confirmation.message !== undefined && <Text tone="secondary">{confirmation.message}</Text>}
            </ScrollView>
            <ButtonRow>
              <Button
                variant="secondary"
                size="medium"
                label={confirmation.cancelLabel ?? t('actions.cancel')}
                onPress={() => resolveConfirmation(false)}
              />
              <Button
                variant={confirmation.isDestructive ? 'danger' : 'primary'}
                size="medium"
                label={confirmation.confirmLabel}
                onPress={() => resolveConfirmation(true)}
              />
            </ButtonRow>
          </Card>
        </View>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.page,
    pointerEvents: 'box-none',
  },
  dialog: {
    gap: SPACING.page,
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    padding: SPACING.page,
    borderRadius: RADII.sheet,
  },
  text: { gap: SPACING.sm },
});
