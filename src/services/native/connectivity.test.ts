import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const API_URL = 'https://api.example.com';

function collectNotifications(...states) {
  const notifications: boolean[] = [];
  createConnectivity(API_URL).subscribe((isOnline) => notifications.push(isOnline));
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  states.forEach((state) => emitState(state));
  return notifications;
}

describe('createConnectivity', () => {
  it("probes the server's health route", () => {
    createConnectivity(API_URL);

    expect(NetInfo.configure).toHaveBeenLastCalledWith(
      expect.objectContaining({ reachabilityUrl: `${API_URL}/health` }),
    );
  });

  it.each([
    [{ isConnected: true, isInternetReachable: true }, true],
    [{ isConnected: true, isInternetReachable: null }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{ isConnected: false, isInternetReachable: null }, false],
  ])('maps %j to isOnline = %s', (state, expected) => {
    expect(collectNotifications(state)).toEqual([expected]);
  });

  it('does not notify when only the network type changes', () => {
    const online = { isConnected: true, isInternetReachable: true };

    expect(
      collectNotifications({ ...online, type: 'wifi' }, { ...online, type: 'cellular' }),
    ).toEqual([true]);
  });
});
