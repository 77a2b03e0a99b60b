import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceField } from '@/components/transfer/ChoiceField';
import { DownloadSheet } from '@/components/transfer/DownloadSheet';
import { countLabels, LABEL_LAYOUT_IDS, LABEL_LAYOUTS } from '@/components/transfer/label-layouts';
import { LabelSheetPicture } from '@/components/transfer/LabelSheetPicture';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/layout';
import type { Schemas } from '@/domain/rows';
import { useRecentIds } from '@/hooks/useRecentIds';

export type LabelSelection = Omit<Schemas['LabelRequest'], 'layout' | 'skip_count'>;

type LabelSheetProps = {
  readonly isOpen: boolean;
  readonly subtitle?: string;
  /** Null while the fields in `children` are incomplete. */
  readonly selection: LabelSelection | null;
  readonly onClose: () => void;
  /** Fields that choose what to label. */
  readonly children?: ReactNode;
};

export function LabelSheet({ selection, children, ...sheetProps }: LabelSheetProps): ReactElement {
  const { t } = useTranslation('transfer');
  const { recentIds, addRecentId } = useRecentIds('labelLayouts');
  const layout = LABEL_LAYOUT_IDS.find((id) => id === recentIds[0]) ?? 'a4_21';
  const [skipText, setSkipText] = useState('');
  const skipCount = Number(skipText);
  const maxSkipCount = countLabels(layout) - 1;
  const isSkipCountValid = /^\d*$/.test(skipText) && skipCount <= maxSkipCount;
  const body = selection && isSkipCountValid ? { ...selection, layout, skip_count: skipCount } : null;

  return (
    <DownloadSheet
      {...sheetProps}
      title={t('labels.print')}
      actionLabel={t('labels.action')}
      download={body && { path: '/labels', body, title: t('labels.title'), extension: 'pdf' }}
    >
      {children}
      <ChoiceField
        label={t('labels.layout')}
        options={LABEL_LAYOUT_IDS.map((id) => ({
          id,
          title: t(`labels.papers.${LABEL_LAYOUTS[id].paper}`, { total: countLabels(id) }),
          subtitle: `${t(`labels.sizes.${id}`)} · ${LABEL_LAYOUTS[id].product}`,
        }))}
        selectedId={layout}
        onSelect={({ id }) => addRecentId(id)}
      />
      <View style={styles.skipRow}>
        <TextField
          label={t('labels.skipCount')}
          hint={t('labels.skipCountHint')}
          error={isSkipCountValid ? null : t('labels.outOfRange', { min: 0, max: maxSkipCount })}
          placeholder="0"
          inputMode="numeric"
          value={skipText}
          onChangeText={setSkipText}
          style={styles.skipField}
        />
        <LabelSheetPicture
          layout={layout}
          skipCount={isSkipCountValid ? skipCount : 0}
          printCount={selection?.ids?.length ?? selection?.count}
        />
      </View>
      <Text variant="caption" tone="secondary">
        {t('labels.scaleHint')}
      </Text>
    </DownloadSheet>
  );
}

const styles = StyleSheet.create({
  skipRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  skipField: { flex: 1 },
});
