import type { Connectivity } from '../../src/services/connectivity';
import type { FakeControls } from './fakeControls';

export function createFakeConnectivity(controls: FakeControls): Connectivity {
  return {
    subscribe(listener) {
      listener(controls.getState().isOnline);
      return controls.subscribe(({ isOnline }, previous) => {
        if (isOnline !== previous.isOnline) listener(isOnline);
      });
    },
  };
}
