import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useIsForeground, useServices } from '../../runtime';
import type { BarcodeViewProps, ScannedCode } from '../../services/camera';
import { createFrameFilter } from './createFrameFilter';
import type { ParsedBarcode } from './parseBarcode';

interface BarcodeCameraProps extends Pick<BarcodeViewProps, 'isTorchOn' | 'onError'> {
  /** Keeps the picture live and ignores its codes. */
  isPaused: boolean;
  onScan(barcode: ParsedBarcode): void;
}

export function BarcodeCamera({ isPaused, onScan, ...viewProps }: BarcodeCameraProps): ReactNode {
  const { BarcodeView } = useServices().camera;
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [filterFrame] = useState(createFrameFilter);

  function handleFrame(codes: ScannedCode[]): void {
    if (isPaused) return;
    const barcode = filterFrame(codes);
    if (barcode) onScan(barcode);
  }

  return (
    // The number pads of iOS have no key that closes them.
    <View aria-hidden onTouchStart={Keyboard.dismiss} style={StyleSheet.absoluteFill}>
      <BarcodeView isActive={isFocused && isForeground} onFrame={handleFrame} {...viewProps} />
    </View>
  );
}
