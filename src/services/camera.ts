import type { ComponentType, Ref } from 'react';

export type CameraPermission = 'undetermined' | 'granted' | 'denied';
export type Symbology = 'ean-13' | 'ean-8' | 'upc-a' | 'upc-e';

export interface ScannedCode {
  text: string;
  symbology: Symbology;
}

export interface CameraStatus {
  permission: CameraPermission;
  requestPermission(): Promise<unknown>;
  /** The back camera, or null on a phone without one. */
  device: { hasTorch: boolean } | null;
}

interface CameraViewProps {
  isActive: boolean;
  onError(error: Error): void;
}

export interface BarcodeViewProps extends CameraViewProps {
  isTorchOn: boolean;
  /** Called for each analysed frame; `codes` is empty when the frame holds no barcode. */
  onFrame(codes: ScannedCode[]): void;
}

export interface PhotoViewHandle {
  /** Resolves to the URI of a temporary file. */
  takePhoto(): Promise<string>;
}

export interface PhotoViewProps extends CameraViewProps {
  ref: Ref<PhotoViewHandle>;
}

/** Both views fill their parent. */
export interface Camera {
  useCameraStatus(): CameraStatus;
  openSystemSettings(): Promise<void>;
  BarcodeView: ComponentType<BarcodeViewProps>;
  PhotoView: ComponentType<PhotoViewProps>;
}
