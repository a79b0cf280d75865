import { getCalendars } from 'expo-localization';
import { openDatabaseAsync } from 'expo-sqlite';
import { createDeviceServices } from './createDeviceServices';

// jest-expo lacks usable mocks of these native modules. The other libraries load unmocked.
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [{ languageTag: 'de-DE' }],
  getCalendars: jest.fn(() => [{ timeZone: 'Europe/Berlin' }]),
}));

test('opens no storage before the first screen can report a failure', () => {
  createDeviceServices();

  expect(openDatabaseAsync).not.toHaveBeenCalled();
});

test("the clock follows a change of the phone's time zone", () => {
  const { clock } = createDeviceServices();

  jest.mocked(getCalendars).mockReturnValue([{ timeZone: 'Asia/Tokyo' }]);

  expect(clock.getNow().offsetMinutes).toBe(540);
});
