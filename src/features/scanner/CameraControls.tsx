import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Switch } from '../../components';
import { sizes, spacing } from '../../theme';
import { CameraPill } from './CameraPill';

interface CameraControlsProps {
  isContinuousScan: boolean;
  onContinuousScanChange(isContinuousScan: boolean): void;
  hasTorch: boolean;
  isTorchOn: boolean;
  onTorchChange(isTorchOn: boolean): void;
  /** Replaces the switch, which would discard the price, with the reason for the pause. */
  hasUnsavedPrice: boolean;
}

export function CameraControls({
  isContinuousScan,
  onContinuousScanChange,
  hasTorch,
  isTorchOn,
  onTorchChange,
  hasUnsavedPrice,
}: CameraControlsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.controls}>
      {hasUnsavedPrice ? (
        <CameraPill label={t('scanner.price.scanningPaused')} />
      ) : (
        <CameraPill label={t('scanner.keepScanning')}>
          <Switch
            label={t('scanner.keepScanning')}
            value={isContinuousScan}
            onValueChange={onContinuousScanChange}
          />
        </CameraPill>
      )}
      {hasTorch && (
        <IconButton
          icon="flashlight"
          label={isTorchOn ? t('scanner.turnTorchOff') : t('scanner.turnTorchOn')}
          variant={isTorchOn ? 'cameraActive' : 'camera'}
          size={sizes.control}
          onPress={() => onTorchChange(!isTorchOn)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: sizes.control,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
  },
});
