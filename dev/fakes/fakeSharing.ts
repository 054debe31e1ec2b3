import type { Sharing } from '../../src/services/sharing';
import type { FakeControls } from './fakeControls';

export function createFakeSharing(controls: FakeControls): Sharing {
  return {
    async shareFile(file) {
      controls.setState(({ sharedFiles }) => ({ sharedFiles: [...sharedFiles, file] }));
    },
  };
}
