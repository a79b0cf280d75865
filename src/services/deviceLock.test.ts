import { authenticateAsync } from 'expo-local-authentication';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { androidDeviceLock } from './deviceLock';

jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test('succeeds, with the screen lock allowed in place of a biometric', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  expect(await androidDeviceLock.authenticate('Unlock')).toBe('success');
  expect(jest.mocked(authenticateAsync).mock.calls[0][0]?.disableDeviceFallback).toBeFalsy();
});

test.each([
  ['not_enrolled', 'noScreenLock'],
  ['user_cancel', 'cancelled'],
  ['app_cancel', 'cancelled'],
  ['not_available', 'failed'],
  ['lockout', 'failed'],
] as const)('maps the error %s to %s', async (error, expectedResult) => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });

  expect(await androidDeviceLock.authenticate('Unlock')).toBe(expectedResult);
});

test('fails without rejecting if the module throws', async () => {
  jest.mocked(authenticateAsync).mockRejectedValue(new Error('missing activity'));

  expect(await androidDeviceLock.authenticate('Unlock')).toBe('failed');
});

test.each([
  [true, preventScreenCaptureAsync],
  [false, allowScreenCaptureAsync],
])('sets screen capture blocking to %s', async (isBlocked, expectedCall) => {
  await androidDeviceLock.setScreenCaptureBlocked(isBlocked);

  expect(expectedCall).toHaveBeenCalledTimes(1);
});
