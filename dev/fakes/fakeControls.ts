import { createStore, type StoreApi } from 'zustand';

import type { CameraPermission, ScannedCode, Symbology } from '../../src/services/camera';
import type { TextFile } from '../../src/services/sharing';

export const BILLING_OUTCOMES = ['succeed', 'cancel', 'fail', 'pending', 'unavailable'] as const;
export const PROVIDER_OUTCOMES = ['succeed', 'cancel', 'fail'] as const;
export const CAMERA_CONDITIONS = ['working', 'missing', 'failing'] as const;

/** The inputs of the fake services, followed by the calls that they record. */
export interface FakeState {
  isOnline: boolean;
  cameraCondition: (typeof CAMERA_CONDITIONS)[number];
  cameraPermission: CameraPermission;
  /** The value of `cameraPermission` after the app requests it. */
  permissionResponse: CameraPermission;
  /** The code in front of the camera. Reset to null when the view that read it stops. */
  barcode: ScannedCode | null;
  /** The library picker's result; null cancels. */
  libraryPictureUri: string | null;
  /** "fail" rejects purchases and restores; "unavailable" rejects every call. */
  billingOutcome: (typeof BILLING_OUTCOMES)[number];
  /** Billing calls stay pending while this is true. */
  isBillingPaused: boolean;
  /** The store account on the phone. Null selects an account named after the signed-in user's id. */
  storeAccount: string | null;
  /** Hides the store account's subscription from `getEntitlement` until a restore or purchase. */
  requiresRestore: boolean;
  providerOutcome: (typeof PROVIDER_OUTCOMES)[number];
  /** The address of the Google or Apple account on the phone. */
  providerEmail: string;

  sharedFiles: TextFile[];
  systemSettingsOpenCount: number;
}

export type FakeControls = StoreApi<FakeState>;

export function createFakeControls(): FakeControls {
  return createStore<FakeState>(() => ({
    isOnline: true,
    cameraCondition: 'working',
    cameraPermission: 'granted',
    permissionResponse: 'granted',
    barcode: null,
    libraryPictureUri: 'file:///library/picture.jpg',
    billingOutcome: 'succeed',
    isBillingPaused: false,
    storeAccount: null,
    requiresRestore: false,
    providerOutcome: 'succeed',
    providerEmail: 'shopper@example.com',
    sharedFiles: [],
    systemSettingsOpenCount: 0,
  }));
}

const SYMBOLOGY_BY_LENGTH: Record<number, Symbology> = { 8: 'ean-8', 12: 'upc-a' };

/** `symbology` defaults to the one that the length of `text` implies; pass "upc-e" explicitly. */
export function buildScannedCode(text: string, symbology?: Symbology): ScannedCode {
  return { text, symbology: symbology ?? SYMBOLOGY_BY_LENGTH[text.length] ?? 'ean-13' };
}
