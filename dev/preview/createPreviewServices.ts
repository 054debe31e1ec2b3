import type { Services } from '../../src/services';
import { buildAppConfig } from '../endpoints';
import { createFakeBilling, type FakeBilling } from '../fakes/fakeBilling';
import { createFakeCamera } from '../fakes/fakeCamera';
import { createFakeConnectivity } from '../fakes/fakeConnectivity';
import { FakeDatePicker } from '../fakes/FakeDatePicker';
import { createFakeIdentityProviders, createHttpIssuer } from '../fakes/fakeIdentityProviders';
import { createFakeSharing } from '../fakes/fakeSharing';
import { createHttpStoreState } from '../fakes/storeState';
import {
  browserImagePicker,
  browserImageResizer,
  browserKeychain,
  createBrowserImageFiles,
} from './browserServices';
import { controls, settings } from './previewState';

export function createPreviewServices(): Services & { billing: FakeBilling } {
  const { endpoints } = settings.getState();
  const { standInsUrl } = endpoints;
  return {
    billing: createFakeBilling(
      controls,
      createHttpStoreState(standInsUrl),
      browserKeychain,
      navigator.language,
    ),
    camera: createFakeCamera(controls),
    config: buildAppConfig(endpoints),
    connectivity: createFakeConnectivity(controls),
    DatePicker: FakeDatePicker,
    identityProviders: createFakeIdentityProviders(controls, createHttpIssuer(standInsUrl)),
    imageFiles: createBrowserImageFiles(),
    imagePicker: browserImagePicker,
    imageResizer: browserImageResizer,
    keychain: browserKeychain,
    sharing: createFakeSharing(controls),
  };
}
