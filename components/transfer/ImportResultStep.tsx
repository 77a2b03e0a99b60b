import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ImportCounts } from '@/components/transfer/ImportCounts';
import { ImportReportList } from '@/components/transfer/ImportReportList';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconTile } from '@/components/ui/IconTile';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { ImportFlow, ReviewedFile } from '@/hooks/transfer/useImportFlow';
import { navigateBack } from '@/utils/navigate-back';

type ImportResultStepProps = { readonly flow: ImportFlow; readonly file: ReviewedFile };

export function ImportResultStep({ flow, file }: ImportResultStepProps): ReactElement {
  const { t } = useTranslation(['transfer', 'common']);
  const { created, updated } = file.report.counts;
  return (
    <StackScreen
      title={t('import.title')}
      navigation="close"
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('import.result.importMore')}
            onPress={() => flow.showStep('file')}
          />
          <Button label={t('common:actions.done')} onPress={navigateBack} />
        </ButtonRow>
      }
    >
      <ImportReportList file={file}>
        <View style={styles.heading}>
          <IconTile icon="checkmark" tone="success" size="huge" />
          <Text variant="title" role="heading" isCentered>
            {t('import.result.title', { count: created + updated })}
          </Text>
          <Text tone="secondary" isCentered>
            {t('import.result.message')}
          </Text>
        </View>
        <ImportCounts file={file} />
      </ImportReportList>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
});
