import { useCallback, useState } from 'react';
import { useCameraDevice, useCameraPermission } from 'react-native-vision-camera';

import type { CameraPermission, CameraStatus } from '../../camera';

export function useCameraStatus(): CameraStatus {
  const device = useCameraDevice('back');
  const {
    hasPermission,
    canRequestPermission,
    requestPermission: showPermissionDialog,
  } = useCameraPermission();
  // After a first refusal Android still reports "not determined", as it would show the dialog again.
  const [hasRequested, setHasRequested] = useState(false);

  const requestPermission = useCallback(async () => {
    await showPermissionDialog();
    setHasRequested(true);
  }, [showPermissionDialog]);

  function getPermission(): CameraPermission {
    if (hasPermission) return 'granted';
    return canRequestPermission && !hasRequested ? 'undetermined' : 'denied';
  }

  return {
    permission: getPermission(),
    requestPermission,
    device: device ? { hasTorch: device.hasTorch } : null,
  };
}
