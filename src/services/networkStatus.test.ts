import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { createDeviceNetworkStatus } from './networkStatus';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const AIRPLANE_MODE = { type: 'NONE', isConnected: false, isInternetReachable: false };
const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };

async function createStatusInAirplaneMode() {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(AIRPLANE_MODE);
  const networkStatus = createDeviceNetworkStatus();
  await getNetworkStateAsync();
  return networkStatus;
}

test('is offline after a launch in airplane mode', async () => {
  expect((await createStatusInAirplaneMode()).getValue()).toBe(false);
});

test('is online once a network connects', async () => {
  const networkStatus = await createStatusInAirplaneMode();

  jest.mocked(addNetworkStateListener).mock.lastCall[0](WIFI);

  expect(networkStatus.getValue()).toBe(true);
});
