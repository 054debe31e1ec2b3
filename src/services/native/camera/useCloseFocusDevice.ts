import { Platform } from 'react-native';
import { type CameraDevice, type DeviceFilter, useCameraDevice } from 'react-native-vision-camera';

const DUAL_WIDE_FILTER: DeviceFilter = { physicalDevices: ['ultra-wide-angle', 'wide-angle'] };

interface CloseFocusDevice {
  device: CameraDevice | undefined;
  /** The zoom factor that gives the main lens's field of view, where that is not the default. */
  zoom: number | undefined;
}

/**
 * The main lens of a recent iPhone Pro cannot focus closer than about 20 cm. The virtual dual-wide
 * camera switches to the ultra-wide lens for a nearer barcode.
 */
export function useCloseFocusDevice(): CloseFocusDevice {
  const defaultDevice = useCameraDevice('back');
  const bestMatch = useCameraDevice('back', Platform.OS === 'ios' ? DUAL_WIDE_FILTER : undefined);

  return Platform.OS === 'ios' && bestMatch?.type === 'dual-wide'
    ? { device: bestMatch, zoom: bestMatch.zoomLensSwitchFactors[0] }
    : { device: defaultDevice, zoom: undefined };
}
