import { renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useCameraDevice } from 'react-native-vision-camera';

import { useCloseFocusDevice } from './useCloseFocusDevice';

jest.mock('react-native-vision-camera', () => ({ useCameraDevice: jest.fn() }));

const MAIN_CAMERA = { type: 'wide-angle', zoomLensSwitchFactors: [] };
const DUAL_CAMERA = { type: 'dual', zoomLensSwitchFactors: [2] };
const DUAL_WIDE_CAMERA = { type: 'dual-wide', zoomLensSwitchFactors: [2] };

async function selectDevice({ platform, bestMatch }) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest
    .mocked(useCameraDevice)
    .mockImplementation((_position, filter) => (filter ? bestMatch : MAIN_CAMERA));
  return (await renderHook(useCloseFocusDevice)).result.current;
}

afterEach(() => jest.restoreAllMocks());

describe('useCloseFocusDevice', () => {
  it("selects an iPhone's dual-wide camera at the main lens's zoom factor", async () => {
    const selection = await selectDevice({ platform: 'ios', bestMatch: DUAL_WIDE_CAMERA });

    expect(selection).toEqual({ device: DUAL_WIDE_CAMERA, zoom: 2 });
  });

  it('selects the default camera of an iPhone without an ultra-wide lens', async () => {
    const selection = await selectDevice({ platform: 'ios', bestMatch: DUAL_CAMERA });

    expect(selection).toEqual({ device: MAIN_CAMERA, zoom: undefined });
  });

  it('selects the default camera on Android', async () => {
    const selection = await selectDevice({ platform: 'android', bestMatch: DUAL_WIDE_CAMERA });

    expect(selection).toEqual({ device: MAIN_CAMERA, zoom: undefined });
  });
});
