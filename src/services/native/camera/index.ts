import { Linking } from 'react-native';

import type { Camera } from '../../camera';
import { BarcodeView } from './BarcodeView';
import { PhotoView } from './PhotoView';
import { useCameraStatus } from './useCameraStatus';

export const camera: Camera = {
  useCameraStatus,
  openSystemSettings: () => Linking.openSettings(),
  BarcodeView,
  PhotoView,
};
