import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/context/ServicesContext';
import { isLowAccuracy } from '@/domain/position/position-stamp';
import type { Location } from '@/domain/rows';
import { PENDING_POSITION, trackSingleFix, type PositionState } from '@/services/position/track-position';

type Coordinates = Pick<Location, 'lat' | 'lng'>;
type CoordinatesFieldProps = Coordinates & { readonly onChange: (coordinates: Coordinates) => void };

/** About one metre. */
const DECIMAL_PLACE_COUNT = 5;

export function CoordinatesField({ lat, lng, onChange }: CoordinatesFieldProps): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const { location, appState } = useServices();
  const [fix, setFix] = useState<PositionState | null>(null);
  const isLocating = fix?.status === 'pending';
  const accuracyMetres = fix?.position?.accuracyMetres ?? null;

  const handleFix = useEffectEvent((state: PositionState) => {
    setFix(state);
    if (state.status === 'found') onChange({ lat: state.position.lat, lng: state.position.lng });
  });
  useEffect(
    () => (isLocating ? trackSingleFix(location, (state) => handleFix(state)) : undefined),
    [isLocating, location],
  );

  const clearButton = (
    <IconButton
      variant="plain"
      icon="close-circle"
      label={t('position.clear')}
      onPress={() => onChange({ lat: null, lng: null })}
    />
  );
  const settingsAction = {
    label: t('common:actions.openSettings'),
    onPress: () => void appState.openSystemSettings(),
  };

  return (
    <Field label={t('position.label')} hint={t('position.hint')}>
      <View style={styles.content}>
        {lat !== null && lng !== null && (
          <ListGroup>
            <ListRow
              title={`${lat.toFixed(DECIMAL_PLACE_COUNT)}, ${lng.toFixed(DECIMAL_PLACE_COUNT)}`}
              subtitle={
                accuracyMetres === null
                  ? null
                  : t('position.accuracy', { metres: Math.round(accuracyMetres) })
              }
              subtitleTone={isLowAccuracy(accuracyMetres) ? 'warning' : 'secondary'}
              leading={<IconTile icon="location" size="small" tone="success" />}
              action={clearButton}
            />
          </ListGroup>
        )}
        {fix?.status === 'unavailable' && <Banner tone="warning" message={t('position.unavailable')} />}
        {(fix?.status === 'denied' || fix?.status === 'blocked') && (
          <Banner tone="warning" message={t('position.denied')} action={settingsAction} />
        )}
        <Button
          variant="secondary"
          size="medium"
          icon="locate-outline"
          label={t('position.use')}
          isLoading={isLocating}
          onPress={() => setFix(PENDING_POSITION)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
});
