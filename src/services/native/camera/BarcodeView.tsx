import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, type CameraRef } from 'react-native-vision-camera';
import { type Barcode, useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import type { BarcodeViewProps, ScannedCode, Symbology } from '../../camera';
import { useCloseFocusDevice } from './useCloseFocusDevice';

// A new array identity would recreate the scanner and reconfigure the camera session.
const SYMBOLOGIES: Symbology[] = ['ean-13', 'ean-8', 'upc-a', 'upc-e'];

function toScannedCodes(barcodes: Barcode[]): ScannedCode[] {
  return barcodes.flatMap(({ format, rawValue }) => {
    const symbology = SYMBOLOGIES.find((candidate) => candidate === format);
    return symbology && rawValue ? [{ text: rawValue, symbology }] : [];
  });
}

/**
 * Each activation gets a new session. On Android, configuring another session (the photo camera)
 * unbinds every existing one, and restarting an unbound session delivers no frames.
 */
export function BarcodeView({ isActive, ...props }: BarcodeViewProps): ReactNode {
  return isActive ? <BarcodeSession {...props} /> : null;
}

function BarcodeSession({
  isTorchOn,
  onFrame,
  onError,
}: Omit<BarcodeViewProps, 'isActive'>): ReactNode {
  const { device, zoom } = useCloseFocusDevice();
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const scannerOutput = useBarcodeScannerOutput({
    barcodeFormats: SYMBOLOGIES,
    // Despite its name, this fires for every analysed frame, with or without a barcode.
    onBarcodeScanned: (barcodes) => onFrame(toScannedCodes(barcodes)),
    onError,
  });

  // Android rejects a torch change before the session runs, and when a newer change supersedes it.
  // The `torchMode` prop would pass both rejections to `onError` as if the camera had failed.
  const canSetTorch = isRunning && device?.hasTorch;
  useEffect(() => {
    if (!canSetTorch) return;
    const torchMode = isTorchOn ? 'on' : 'off';
    cameraRef.current?.controller
      ?.setTorchMode(torchMode)
      .catch((error: unknown) => console.warn(`Failed to set torchMode to ${torchMode}`, error));
  }, [canSetTorch, isTorchOn]);

  if (!device) return null;
  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={device}
      zoom={zoom}
      outputs={[scannerOutput]}
      isActive
      // Android's default, a SurfaceView, supports neither the screen's fade nor clipping.
      implementationMode="compatible"
      allowHapticsAndSystemSoundsPlayback
      enableNativeTapToFocusGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}
