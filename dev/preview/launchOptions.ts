import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { Tokens } from '../../src/api/wireTypes';
import { createDeviceDatabase, DEVICE_DATABASE_NAME } from '../../src/db/deviceDatabase';
import { writeTokens } from '../../src/db/tokenStorage';
import type { FakeState } from '../fakes/fakeControls';
import { browserKeychain } from './browserServices';
import { controls, settings, type PreviewSettings } from './previewState';

/** JSON in the `launch` query parameter, with which Playwright prepares a device. */
export interface LaunchOptions {
  controls: Partial<FakeState>;
  settings: Partial<PreviewSettings>;
  /** Starts the app signed in. */
  session?: Tokens;
}

export async function applyLaunchOptions(): Promise<void> {
  const json = new URLSearchParams(location.search).get('launch');
  if (json === null) return;
  const options: LaunchOptions = JSON.parse(json);
  // A reload is an app restart, which must not apply the options again.
  history.replaceState(null, '', location.pathname);

  controls.setState(options.controls);
  settings.setState(options.settings);
  if (options.session) {
    await writeTokens(browserKeychain, options.session);
    // Without the account id the app discards the secret as a leftover of an earlier install.
    const deviceDatabase = createDeviceDatabase(createAsyncStorage(DEVICE_DATABASE_NAME));
    await deviceDatabase.writeAccountId(options.session.userId);
  }
}
