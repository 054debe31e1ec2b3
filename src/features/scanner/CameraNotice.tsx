import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button, type ButtonProps, Icon, type IconName, Text } from '../../components';
import { useServices } from '../../runtime';
import { createStyles, radii, spacing } from '../../theme';
import type { CameraProblem, ScannerCamera } from './useScannerCamera';

const ICONS: Record<CameraProblem, IconName> = {
  undetermined: 'camera-outline',
  denied: 'camera-lock-outline',
  missing: 'camera-off-outline',
  failed: 'alert-circle-outline',
};

interface CameraNoticeProps {
  problem: CameraProblem;
  camera: ScannerCamera;
  /** Replaces the explanation, which is about barcodes. */
  message?: string;
}

/** Takes the place of the viewfinder, and says why there is no picture. */
export function CameraNotice({ problem, camera, message }: CameraNoticeProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openSystemSettings } = useServices().camera;
  const actions: Partial<Record<CameraProblem, ButtonProps>> = {
    undetermined: { label: t('scanner.camera.continue'), onPress: camera.requestPermission },
    denied: { label: t('scanner.camera.openSettings'), onPress: openSystemSettings },
    failed: { label: t('common.retry'), onPress: camera.clearFailure },
  };
  const action = actions[problem];

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      style={styles.notice}
    >
      <View style={styles.circle}>
        <Icon name={ICONS[problem]} color="onCamera" size={40} />
      </View>
      <Text role="heading" variant="title" color="onCamera" align="center">
        {t(`scanner.camera.title.${problem}`)}
      </Text>
      <Text variant="bodySmall" color="onCamera" align="center">
        {message ?? t(`scanner.camera.message.${problem}`)}
      </Text>
      {action && <Button variant="soft" style={styles.action} {...action} />}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  notice: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  circle: {
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.cameraBorder,
  },
  action: { minWidth: 190, marginTop: spacing.md },
}));
