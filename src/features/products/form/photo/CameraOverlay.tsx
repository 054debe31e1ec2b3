import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, IconButton, Overlay } from '../../../../components';
import { useIsForeground, useServices } from '../../../../runtime';
import type { PhotoViewHandle } from '../../../../services/camera';
import { createStyles, radii, spacing } from '../../../../theme';
import { CameraNotice } from '../../../scanner/CameraNotice';
import { useScannerCamera } from '../../../scanner/useScannerCamera';
import { DarkHeader } from '../../../shared/DarkHeader';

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
      <View
        role="dialog"
        aria-modal
        aria-label={t('productForm.camera.title')}
        style={[styles.screen, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <DarkHeader title={t('productForm.camera.title')} onClose={onClose} />
        {camera.problem ? (
          <>
            <CameraNotice
              problem={camera.problem}
              camera={camera}
              message={t(`productForm.camera.message.${camera.problem}`)}
            />
            <Button
              label={t('productForm.photo.choose')}
              icon="image-outline"
              variant="outline"
              onPress={openLibrary}
              style={styles.libraryButton}
            />
          </>
        ) : (
          <>
            <View style={styles.viewfinder}>
              <PhotoView ref={photoView} isActive={isForeground} onError={camera.reportFailure} />
            </View>
            <View style={styles.shutterRing}>
              <IconButton
                icon="camera"
                variant="cameraActive"
                size={SHUTTER_SIZE}
                label={t('productForm.camera.shutter')}
                onPress={takePhoto}
              />
            </View>
          </>
        )}
      </View>
    </Overlay>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { ...StyleSheet.absoluteFill, backgroundColor: colors.cameraBackground },
  viewfinder: { flex: 1, overflow: 'hidden', marginTop: spacing.sm, borderRadius: radii.xl },
  libraryButton: { marginHorizontal: spacing.gutter },
  shutterRing: {
    alignSelf: 'center',
    marginTop: spacing.lg,
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: colors.onCamera,
    borderRadius: radii.pill,
  },
}));
