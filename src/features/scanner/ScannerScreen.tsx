import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { type Product, selectProduct, useCollection, usePreferences } from '../../runtime';
import type { ScreenProps } from '../routes';
import { useUnsavedChangesGuard } from '../shared/useUnsavedChangesGuard';
import { BarcodeCamera } from './BarcodeCamera';
import { CameraControls } from './CameraControls';
import { CameraNotice } from './CameraNotice';
import { PriceEntry } from './continuous/PriceEntry';
import { ScanCard } from './continuous/ScanCard';
import { type Trip, TripSheet } from './continuous/TripSheet';
import { usePriceDraft } from './continuous/usePriceDraft';
import { ManualEntry } from './ManualEntry';
import type { ParsedBarcode } from './parseBarcode';
import { ScannerLayout } from './ScannerLayout';
import { useBarcodeResolver } from './useBarcodeResolver';
import { useScannerCamera } from './useScannerCamera';
import { Viewfinder } from './Viewfinder';

export function ScannerScreen({ navigation, route }: ScreenProps<'Scanner'>): ReactNode {
  const camera = useScannerCamera();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isContinuousScan = usePreferences((preferences) => preferences.isContinuousScan);
  const setPreferences = usePreferences((preferences) => preferences.setPreferences);

  const productId = route.params?.productId;
  const product = useCollection((state) =>
    productId ? selectProduct(state, productId) : undefined,
  );
  const [trip, setTrip] = useState<Trip | null>(null);
  const [isTripSheetOpen, setIsTripSheetOpen] = useState(false);
  // The route's id, unlike `product.id`, survives a merge with a duplicate.
  const priceDraft = usePriceDraft(product && productId);
  const hasUnsavedPrice = priceDraft.text !== '';
  useUnsavedChangesGuard(hasUnsavedPrice);

  const { resolveBarcode, promptSheet } = useBarcodeResolver({
    onOwnedProduct: showProduct,
    onNewBarcode: addProduct,
  });
  const isPaused = hasUnsavedPrice || isTripSheetOpen || promptSheet !== null;

  function showProduct({ id }: Product): void {
    if (isContinuousScan) navigation.setParams({ productId: id });
    else navigation.replace('ProductDetail', { productId: id, isScanResult: true });
  }

  function addProduct(barcode: ParsedBarcode): void {
    Keyboard.dismiss();
    // After a cancelled form, the previous card would pass for the answer to this barcode.
    dismissCard();
    if (isContinuousScan) navigation.navigate('NewProduct', { barcode, isContinuousScan });
    else navigation.replace('NewProduct', { barcode });
  }

  function openDetail({ id }: Product): void {
    Keyboard.dismiss();
    navigation.navigate('ProductDetail', { productId: id });
  }

  function dismissCard(): void {
    navigation.setParams({ productId: undefined });
  }

  function changeScanMode(isContinuous: boolean): void {
    setPreferences({ isContinuousScan: isContinuous });
    dismissCard();
  }

  return (
    <ScannerLayout
      camera={
        !camera.problem && (
          <BarcodeCamera
            isPaused={isPaused}
            isTorchOn={isTorchOn}
            onScan={resolveBarcode}
            onError={camera.reportFailure}
          />
        )
      }
      viewfinder={
        camera.problem ? (
          <CameraNotice problem={camera.problem} camera={camera} />
        ) : (
          <Viewfinder isPaused={isPaused} />
        )
      }
      controls={
        <CameraControls
          isContinuousScan={isContinuousScan}
          onContinuousScanChange={changeScanMode}
          hasTorch={camera.hasTorch && !camera.problem}
          isTorchOn={isTorchOn}
          onTorchChange={setIsTorchOn}
          hasUnsavedPrice={hasUnsavedPrice}
        />
      }
      card={
        product && (
          <ScanCard
            product={product}
            onOpen={() => openDetail(product)}
            onDismiss={hasUnsavedPrice ? undefined : dismissCard}
            onAddPrice={trip ? undefined : () => setIsTripSheetOpen(true)}
          />
        )
      }
    >
      {product && trip ? (
        <PriceEntry
          product={product}
          trip={trip}
          draft={priceDraft}
          onEditTrip={() => setIsTripSheetOpen(true)}
        />
      ) : (
        <ManualEntry onSubmit={resolveBarcode} />
      )}
      {promptSheet}
      {isTripSheetOpen && (
        <TripSheet trip={trip} onChange={setTrip} onClose={() => setIsTripSheetOpen(false)} />
      )}
    </ScannerLayout>
  );
}
