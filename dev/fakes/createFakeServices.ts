import type { Services } from '../../src/services';
import { buildAppConfig, getDevEndpoints } from '../endpoints';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createFakeCamera } from './fakeCamera';
import { createFakeConnectivity } from './fakeConnectivity';
import { createFakeControls, type FakeControls } from './fakeControls';
import { FakeDatePicker } from './FakeDatePicker';
import { createFakeIdentityProviders, createUnsignedIssuer } from './fakeIdentityProviders';
import { createFakeImageFiles, createFakeImagePicker, createFakeImageResizer } from './fakeImages';
import { createFakeKeychain } from './fakeKeychain';
import { createFakeSharing } from './fakeSharing';
import { createMemoryStoreState } from './storeState';

export interface FakeServices {
  services: Services;
  controls: FakeControls & Pick<FakeBilling, 'setSubscription'>;
}

/** In-memory services that need no phone, browser or stand-in server. */
export function createFakeServices(overrides: Partial<Services> = {}): FakeServices {
  const controls = createFakeControls();
  const keychain = overrides.keychain ?? createFakeKeychain();
  const billing = createFakeBilling(controls, createMemoryStoreState(), keychain);
  const services: Services = {
    billing,
    camera: createFakeCamera(controls),
    config: buildAppConfig(getDevEndpoints('127.0.0.1')),
    connectivity: createFakeConnectivity(controls),
    DatePicker: FakeDatePicker,
    identityProviders: createFakeIdentityProviders(controls, createUnsignedIssuer()),
    imageFiles: createFakeImageFiles(),
    imagePicker: createFakeImagePicker(controls),
    imageResizer: createFakeImageResizer(),
    keychain,
    sharing: createFakeSharing(controls),
    ...overrides,
  };
  return { services, controls: { ...controls, setSubscription: billing.setSubscription } };
}
