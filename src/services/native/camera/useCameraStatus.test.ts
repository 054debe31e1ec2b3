import { act, renderHook } from '@testing-library/react-native';
import { useCameraPermission } from 'react-native-vision-camera';

import { useCameraStatus } from './useCameraStatus';

jest.mock('react-native-vision-camera', () => ({
  useCameraDevice: jest.fn(),
  useCameraPermission: jest.fn(),
}));

async function renderStatus(permissionState) {
  jest
    .mocked(useCameraPermission)
    .mockReturnValue({ requestPermission: jest.fn(), ...permissionState });
  const { result } = await renderHook(useCameraStatus);
  return result;
}

describe('useCameraStatus', () => {
  it.each([
    ['granted', { hasPermission: true, canRequestPermission: false }],
    ['undetermined', { hasPermission: false, canRequestPermission: true }],
    ['denied', { hasPermission: false, canRequestPermission: false }],
  ])('reports %s for %j', async (expected, permissionState) => {
    const status = await renderStatus(permissionState);

    expect(status.current.permission).toBe(expected);
  });

  it('reports a refusal as denied although Android would ask again', async () => {
    const status = await renderStatus({ hasPermission: false, canRequestPermission: true });

    await act(() => status.current.requestPermission());

    expect(status.current.permission).toBe('denied');
  });

  it('reports no device on a phone without a back camera', async () => {
    const status = await renderStatus({ hasPermission: true });

    expect(status.current.device).toBeNull();
  });
});
