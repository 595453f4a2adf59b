import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from './createConnectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('disables reachability polling before any other NetInfo call', () => {
  createConnectivity();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
  expect(NetInfo.refresh).not.toHaveBeenCalled();
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])(
  'maps a refreshed isConnected of %s to %s, ignoring isInternetReachable',
  async (isConnected, expected) => {
    NetInfo.refresh.mockResolvedValue({
      isConnected,
      isInternetReachable: false,
    });

    expect(await createConnectivity().isConnected()).toBe(expected);
  },
);
