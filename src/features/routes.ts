import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { ParsedBarcode } from './scanner/parseBarcode';

export type TabRoutes = {
  /** `tagId` replaces the current filters with that tag. */
  Products: { tagId?: string } | undefined;
  Tags: undefined;
  Settings: undefined;
};

/** The screens of a signed-in user. */
export type AppRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `productId` is a product to show over the camera, on return from NewProduct. */
  Scanner: { productId?: string } | undefined;
  /** Saving leads to ProductDetail, or back to the Scanner when `isContinuousScan` is set. */
  NewProduct: { barcode?: ParsedBarcode; isContinuousScan?: boolean } | undefined;
  EditProduct: { productId: string };
  /** `isScanResult` shows the rating banner. */
  ProductDetail: { productId: string; isScanResult?: boolean };
  ProductImage: { productId: string };
  Purchases: { productId: string };
  PurchaseForm: { productId: string; purchaseId?: string };
  /** `unsavedProductName` names the product whose form waits underneath. */
  Paywall: { unsavedProductName?: string } | undefined;
  SyncStatus: undefined;
  Licenses: undefined;
};

export type ScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>;
export type TabScreenProps<Name extends keyof TabRoutes> = BottomTabScreenProps<TabRoutes, Name>;

export function useAppNavigation(): NativeStackNavigationProp<AppRoutes> {
  return useNavigation();
}
