import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { ColorSchemeContext } from '@/context/ColorSchemeContext';
import type { CameraAccess } from '@/hooks/scan/useCameraAccess';

type CameraPermissionNoticeProps = { readonly access: CameraAccess; readonly message: string };

/** Takes the place of the camera picture when the user has refused access. */
export function CameraPermissionNotice({ access, message }: CameraPermissionNoticeProps): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.notice}>
      <ColorSchemeContext value="dark">
        <Icon name="videocam-off-outline" size={32} tone="secondary" />
        <Text role="heading" variant="heading" isCentered>
          {t('permission.title')}
        </Text>
        <Text tone="secondary" isCentered>
          {message}
        </Text>
        <View style={styles.noticeActions}>
          {access.permission === 'denied' && (
            <Button size="small" label={t('permission.allow')} onPress={access.requestPermission} />
          )}
          <Button
            size="small"
            variant={access.permission === 'denied' ? 'secondary' : 'primary'}
            label={t('common:actions.openSettings')}
            onPress={access.openSettings}
          />
        </View>
      </ColorSchemeContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.page,
  },
  noticeActions: {
    marginTop: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
