import { useEffect, useState } from 'react';

import { useServices } from '../../runtime';

export type CameraProblem = 'undetermined' | 'denied' | 'missing' | 'failed';

export interface ScannerCamera {
  /** Null while the camera can run. */
  problem: CameraProblem | null;
  hasTorch: boolean;
  requestPermission(): Promise<unknown>;
  reportFailure(): void;
  clearFailure(): void;
}

/** The camera's availability. Asks for the permission if the user has not decided yet. */
export function useScannerCamera(): ScannerCamera {
  const { camera } = useServices();
  const { permission, requestPermission, device } = camera.useCameraStatus();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (permission === 'undetermined') void requestPermission();
  }, [permission, requestPermission]);

  function getProblem(): CameraProblem | null {
    if (permission !== 'granted') return permission;
    if (!device) return 'missing';
    return hasFailed ? 'failed' : null;
  }

  return {
    problem: getProblem(),
    hasTorch: device?.hasTorch ?? false,
    requestPermission,
    reportFailure: () => setHasFailed(true),
    clearFailure: () => setHasFailed(false),
  };
}
