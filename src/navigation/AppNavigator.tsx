import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { usePendingLookups } from '../features/lookup/usePendingLookups';
import { PaywallScreen } from '../features/premium/paywall/PaywallScreen';
import { ProductDetailScreen } from '../features/products/detail/ProductDetailScreen';
import { ProductImageScreen } from '../features/products/detail/ProductImageScreen';
import { EditProductScreen } from '../features/products/form/EditProductScreen';
import { NewProductScreen } from '../features/products/form/NewProductScreen';
import { PurchaseFormScreen } from '../features/purchases/PurchaseFormScreen';
import { PurchasesScreen } from '../features/purchases/PurchasesScreen';
import type { AppRoutes } from '../features/routes';
import { ScannerScreen } from '../features/scanner/ScannerScreen';
import { LicensesScreen } from '../features/settings/LicensesScreen';
import { SyncStatusScreen } from '../features/syncStatus/SyncStatusScreen';
import { durations } from '../theme';
import { TabNavigator } from './TabNavigator';

// Since iOS 26 a swipe anywhere goes back, which would close a form or a zoomed picture by accident.
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

const Stack = createNativeStackNavigator<AppRoutes>();

export function AppNavigator(): ReactNode {
  usePendingLookups();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animationDuration: durations.medium }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="ProductDetail"
        component={ProductDetailScreen}
        options={({ route }) => ({ animation: route.params.isScanResult ? 'none' : 'default' })}
      />
      <Stack.Screen name="Purchases" component={PurchasesScreen} />
      <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
      {/* These slide up like modals but stay cards: a native modal would cover sheets and dialogs. */}
      <Stack.Group screenOptions={{ ...EDGE_SWIPE_ONLY, animation: 'slide_from_bottom' }}>
        <Stack.Screen name="NewProduct" component={NewProductScreen} />
        <Stack.Screen name="EditProduct" component={EditProductScreen} />
        <Stack.Screen name="PurchaseForm" component={PurchaseFormScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Group>
      <Stack.Group screenOptions={{ ...EDGE_SWIPE_ONLY, animation: 'fade' }}>
        <Stack.Screen name="Scanner" component={ScannerScreen} />
        <Stack.Screen name="ProductImage" component={ProductImageScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
