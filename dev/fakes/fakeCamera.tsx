import { useEffect, useEffectEvent, useImperativeHandle, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useStore } from 'zustand';

import type {
  BarcodeViewProps,
  Camera,
  CameraStatus,
  PhotoViewProps,
  ScannedCode,
} from '../../src/services/camera';
import { drawBarcodeScene, drawPhotoScene } from './cameraScenes';
import type { FakeControls } from './fakeControls';

const FRAME_INTERVAL_MS = 100;
const BACK_CAMERA = { hasTorch: true };

export function createFakeCamera(controls: FakeControls): Camera {
  async function requestPermission(): Promise<void> {
    const { cameraPermission, permissionResponse } = controls.getState();
    if (cameraPermission === 'undetermined') {
      controls.setState({ cameraPermission: permissionResponse });
    }
  }

  async function openSystemSettings(): Promise<void> {
    controls.setState((state) => ({ systemSettingsOpenCount: state.systemSettingsOpenCount + 1 }));
  }

  function useCameraStatus(): CameraStatus {
    const permission = useStore(controls, (state) => state.cameraPermission);
    const isMissing = useStore(controls, (state) => state.cameraCondition === 'missing');
    return { permission, requestPermission, device: isMissing ? null : BACK_CAMERA };
  }

  function useCameraFailure(onError: (error: Error) => void): void {
    const isFailing = useStore(controls, (state) => state.cameraCondition === 'failing');
    const reportError = useEffectEvent(onError);
    useEffect(() => {
      if (isFailing) reportError(new Error('cameraCondition is "failing"'));
    }, [isFailing]);
  }

  function FakeBarcodeView({ isActive, isTorchOn, onFrame, onError }: BarcodeViewProps): ReactNode {
    useCameraFailure(onError);
    const reportFrame = useEffectEvent(onFrame);

    useEffect(() => {
      if (!isActive) return;
      let lastCode: ScannedCode | null = null;
      const timer = setInterval(() => {
        lastCode = controls.getState().barcode;
        reportFrame(lastCode ? [lastCode] : []);
      }, FRAME_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        // Otherwise the scanner would read the same code again as soon as it reopens.
        if (lastCode && lastCode === controls.getState().barcode) {
          controls.setState({ barcode: null });
        }
      };
    }, [isActive]);

    return <Scene svg={drawBarcodeScene(isTorchOn)} />;
  }

  function FakePhotoView({ ref, onError }: PhotoViewProps): ReactNode {
    useCameraFailure(onError);
    useImperativeHandle(ref, () => ({
      takePhoto: async () => `data:image/svg+xml,${encodeURIComponent(drawPhotoScene())}`,
    }));
    return <Scene svg={drawPhotoScene()} />;
  }

  return {
    useCameraStatus,
    openSystemSettings,
    BarcodeView: FakeBarcodeView,
    PhotoView: FakePhotoView,
  };
}

function Scene({ svg }: { svg: string }): ReactNode {
  return <SvgXml xml={svg} width="100%" height="100%" style={StyleSheet.absoluteFill} />;
}
