import type { Billing } from './billing';
import type { Camera } from './camera';
import type { AppConfig } from './config';
import type { Connectivity } from './connectivity';
import type { DatePicker } from './datePicker';
import type { IdentityProviders } from './identityProviders';
import type { ImageFiles, ImagePicker, ImageResizer } from './images';
import type { Keychain } from './keychain';
import type { Sharing } from './sharing';

/** Everything that differs between a release and development. An entry point hands it to <App>. */
export interface Services {
  billing: Billing;
  camera: Camera;
  config: AppConfig;
  connectivity: Connectivity;
  DatePicker: DatePicker;
  identityProviders: IdentityProviders;
  imageFiles: ImageFiles;
  imagePicker: ImagePicker;
  imageResizer: ImageResizer;
  keychain: Keychain;
  sharing: Sharing;
}
