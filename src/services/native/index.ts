import type { Services } from '..';
import { storeBilling } from '../../../modules/store-billing';
import type { AppConfig } from '../config';
import { createBilling } from './billing/createBilling';
import { camera } from './camera';
import { createConnectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { identityProviders } from './identityProviders';
import { imageFiles } from './images/imageFiles';
import { imagePicker } from './images/imagePicker';
import { imageResizer } from './images/imageResizer';
import { keychain } from './keychain';
import { sharing } from './sharing';

export function createNativeServices(config: AppConfig): Services {
  return {
    billing: createBilling(storeBilling),
    camera,
    config,
    connectivity: createConnectivity(config.apiUrl),
    DatePicker,
    identityProviders,
    imageFiles,
    imagePicker,
    imageResizer,
    keychain,
    sharing,
  };
}
