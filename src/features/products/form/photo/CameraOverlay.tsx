import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Overlay, Text } from '../../../../components';
import { useIsForeground, useServices } from '../../../../runtime';
import type { PhotoViewHandle } from '../../../../services/camera';
import { createStyles, radii, sizes, spacing } from '../../../../theme';
import { CameraNotice } from '../../../scanner/CameraNotice';
import { useScannerCamera } from '../../../scanner/useScannerCamera';

const SHUTTER_SIZE = 64;

interface CameraOverlayProps {
  onCapture(uri: string): void;
  onOpenLibrary(): void;
  onClose(): void;
}

/** The full-screen camera. It closes before it calls `onCapture` or `onOpenLibrary`. */
export function CameraOverlay({
  onCapture,
  onOpenLibrary,
  onClose,
}: CameraOverlayProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { PhotoView } = useServices().camera;
  const isForeground = useIsForeground();
  const photoView = useRef<PhotoViewHandle>(null);
  const camera = useScannerCamera();

  async function takePhoto(): Promise<void> {
    const uri = await photoView.current?.takePhoto().catch(camera.reportFailure);
    // The view is gone if the user closed the camera during the exposure.
    if (!uri || !photoView.current) return;
    onClose();
    onCapture(uri);
  }

  function openLibrary(): void {
    onClose();
    onOpenLibrary();
  }

  return (
    <Overlay justifyContent="center" onClose={onClose}>
      <StatusBar barStyle="light-content" />
      <View
        role="dialog"
        aria-modal
        aria-label={t('productForm.camera.title')}
        style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <View style={styles.header}>
          <IconButton icon="close" variant="camera" label={t('common.close')} onPress={onClose} />
          <Text role="heading" variant="subtitle" color="onCamera" style={styles.title}>
            {t('productForm.camera.title')}
          </Text>
        </View>
        {camera.problem ? (
          <CameraNotice problem={camera.problem} camera={camera} />
        ) : (
          <View style={styles.viewfinder}>
            <PhotoView ref={photoView} isActive={isForeground} onError={camera.reportFailure} />
          </View>
        )}
        <View style={styles.controls}>
          <IconButton
            icon="image-outline"
            variant="camera"
            size={sizes.control}
            label={t('productForm.photo.choose')}
            onPress={openLibrary}
            style={styles.libraryButton}
          />
          <View style={styles.shutterRing}>
            <IconButton
              icon="camera"
              variant="cameraActive"
              size={SHUTTER_SIZE}
              label={t('productForm.camera.shutter')}
              onPress={takePhoto}
            />
          </View>
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { ...StyleSheet.absoluteFill, backgroundColor: colors.cameraBackground },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 6,
  },
  title: { flex: 1 },
  viewfinder: { flex: 1, overflow: 'hidden', marginTop: spacing.sm, borderRadius: radii.xl },
  controls: { alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.lg },
  libraryButton: { position: 'absolute', start: spacing.xxl },
  shutterRing: {
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: colors.onCamera,
    borderRadius: radii.pill,
  },
}));
