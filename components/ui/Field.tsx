import { useContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { LiveRegion } from '@/components/ui/LiveRegion';
import { Text } from '@/components/ui/Text';
import { FieldErrorContext } from '@/context/FieldErrorContext';

export type FieldProps = {
  readonly label: string;
  readonly isLabelHidden?: boolean;
  /** Adds "· required" to the visible label. */
  readonly isRequired?: boolean;
  readonly error?: string | null;
  readonly warning?: string | null;
  readonly hint?: string;
  readonly style?: StyleProp<ViewStyle>;
};

/** The label and messages around any control. A `FormScreen` scrolls to it while it has an `error`. */
export function Field({
  label,
  isLabelHidden,
  isRequired,
  error,
  warning,
  hint,
  style,
  children,
}: FieldProps & { readonly children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const viewRef = useRef<View>(null);
  const registerInvalidField = useContext(FieldErrorContext);
  const hasError = Boolean(error);
  const announcement = hasError ? t('form.labelWithValue', { label, value: error }) : null;
  const note = warning || hint;

  useEffect(() => {
    if (announcement === null || viewRef.current === null) return undefined;
    return registerInvalidField?.(viewRef.current, announcement);
  }, [announcement, registerInvalidField]);

  return (
    <View ref={viewRef} collapsable={false} style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="label" tone="secondary">
          {isRequired ? t('form.requiredLabel', { label }) : label}
        </Text>
      )}
      {children}
      {announcement !== null && (
        <LiveRegion message={announcement} role="alert">
          <Text variant="caption" tone="danger">
            {error}
          </Text>
        </LiveRegion>
      )}
      {!hasError && Boolean(note) && (
        <Text variant="caption" tone={warning ? 'warning' : 'secondary'}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
