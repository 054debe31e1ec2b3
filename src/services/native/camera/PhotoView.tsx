import { type ReactNode, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';

import type { PhotoViewProps } from '../../camera';

export function PhotoView({ ref, isActive, onError }: PhotoViewProps): ReactNode {
  const device = useCameraDevice('back');
  const photoOutput = usePhotoOutput({
    // The smallest common resolution above the 1200 px that a product image keeps.
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: 'off' }, {});
      return `file://${filePath}`;
    },
  }));

  if (!device) return null;
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      // Android's default, a SurfaceView, does not support being layered over the form.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      onError={onError}
    />
  );
}
