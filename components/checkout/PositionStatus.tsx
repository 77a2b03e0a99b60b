import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { Text, type TextTone } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/context/ServicesContext';
import { isLowAccuracy } from '@/domain/position/position-stamp';
import type { PositionFix } from '@/hooks/position/usePositionFix';
import { useIsCompact } from '@/hooks/useIsCompact';

/** One line above a form's main button that says which stamp will be saved. */
export function PositionStatus({ fix }: { readonly fix: PositionFix }): ReactElement {
  const { t } = useTranslation(['checkout', 'common']);
  const { appState } = useServices();
  const isCompact = useIsCompact();

  function describeFix(): { message: string; tone: TextTone } {
    if (fix.status === 'pending') return { message: t('position.pending'), tone: 'secondary' };
    if (fix.status === 'unavailable') return { message: t('position.unavailable'), tone: 'warning' };
    if (fix.status !== 'found') return { message: t('position.denied'), tone: 'warning' };
    const { accuracyMetres } = fix.position;
    if (accuracyMetres === null) return { message: t('position.found'), tone: 'success' };
    const metres = Math.round(accuracyMetres);
    return isLowAccuracy(accuracyMetres)
      ? { message: t('position.lowAccuracy', { metres }), tone: 'warning' }
      : { message: t('position.foundWithin', { metres }), tone: 'success' };
  }

  function getAction(): ButtonProps {
    if (fix.status === 'blocked')
      return { label: t('common:actions.openSettings'), onPress: () => void appState.openSystemSettings() };
    if (fix.status === 'denied') return { label: t('position.allow'), onPress: fix.retry };
    return { label: t('common:actions.retry'), accessibilityLabel: t('position.retry'), onPress: fix.retry };
  }

  const { message, tone } = describeFix();
  const status = (
    <>
      <Icon name={fix.status === 'found' ? 'location' : 'location-outline'} size={15} tone={tone} />
      <Text variant="caption" tone="secondary" style={styles.message}>
        {message}
      </Text>
    </>
  );
  // The accuracy of a watched position changes with every fix, so only the absence of a position is announced.
  const hasFailed = fix.status !== 'pending' && fix.status !== 'found';

  return (
    <View style={!isCompact && styles.row}>
      {hasFailed ? (
        <LiveRegion message={message} style={styles.row}>
          {status}
        </LiveRegion>
      ) : (
        <View style={styles.row}>{status}</View>
      )}
      {tone === 'warning' && (
        <Button {...getAction()} variant="text" size="small" style={!isCompact && styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + 2,
  },
  message: { flexShrink: 1 },
  // Keeps the line's height when the button appears, so that the form does not jump.
  action: { flexShrink: 0, marginVertical: -SPACING.md - 1 },
});
