import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { FakeState } from '../fakes/fakeControls';
import { browserKeychain } from './browserServices';
import { controls, settings, type PreviewSettings } from './previewState';

/** JSON in the `launch` query parameter, with which Playwright prepares a device. */
export interface LaunchOptions {
  controls: Partial<FakeState>;
  settings: Partial<PreviewSettings>;
  /** Starts the app signed in. */
  session?: { accessToken: string; refreshToken: string; userId: string };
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
    await browserKeychain.writeSecret(JSON.stringify(options.session));
    // Without this key the app discards the secret as a leftover of an earlier install.
    await createAsyncStorage('cartlight-device').setItem('accountId', options.session.userId);
  }
}
