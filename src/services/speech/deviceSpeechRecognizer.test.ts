import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { createDeviceSpeechRecognizer } from './deviceSpeechRecognizer';

const mockListeners = new Map<string, (event?: unknown) => void>();

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    supportsOnDeviceRecognition: jest.fn(),
    getSupportedLocales: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    androidTriggerOfflineModelDownload: jest.fn(),
    start: jest.fn(),
    abort: jest.fn(),
    addListener: (name: string, listener: () => void) => {
      mockListeners.set(name, listener);
      return { remove: () => mockListeners.delete(name) };
    },
  },
}));

const nativeModule = ExpoSpeechRecognitionModule as unknown as Record<string, jest.Mock>;
const listener = { onStart: jest.fn(), onTranscript: jest.fn() };

function setApiLevel(apiLevel: number) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

function emitOnStart(...events: [name: string, payload?: unknown][]) {
  nativeModule.start.mockImplementation(() =>
    events.forEach(([name, payload]) => mockListeners.get(name)?.(payload)),
  );
}

function recognizeSpeech(languageTag = 'en-GB', signal = new AbortController().signal) {
  return createDeviceSpeechRecognizer(languageTag).recognizeSpeech(listener, signal);
}

beforeEach(() => {
  jest.resetAllMocks();
  setApiLevel(34);
  nativeModule.supportsOnDeviceRecognition.mockReturnValue(true);
  nativeModule.getSupportedLocales.mockResolvedValue({
    locales: ['de-DE', 'en-GB', 'en-US'],
    installedLocales: ['en-US', 'en-GB'],
  });
  nativeModule.requestPermissionsAsync.mockResolvedValue({ granted: true });
  emitOnStart(['end']);
});

test.each([
  ['en-GB', 'en-GB'],
  ['en-GB-u-mu-celsius', 'en-GB'],
  ['en-DE', 'en-US'],
])('requires on-device recognition of %s as %s', async (languageTag, lang) => {
  await recognizeSpeech(languageTag);

  expect(nativeModule.start).toHaveBeenCalledWith(
    expect.objectContaining({ lang, requiresOnDeviceRecognition: true }),
  );
});

test('does not listen on Android 12, although the library reports support', async () => {
  setApiLevel(32);

  expect(await recognizeSpeech()).toBe('unsupported');
  expect(nativeModule.start).not.toHaveBeenCalled();
});

test.each([
  ['de-AT', 'languageMissing'],
  ['cy-GB', 'unsupported'],
])('does not ask for the microphone if %s gives %s', async (languageTag, expected) => {
  expect(await recognizeSpeech(languageTag)).toBe(expected);
  expect(nativeModule.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('does not listen if the installed languages cannot be read', async () => {
  nativeModule.getSupportedLocales.mockRejectedValue(new Error('error_14'));

  expect(await recognizeSpeech()).toBe('failed');
  expect(nativeModule.start).not.toHaveBeenCalled();
});

test('reports a denied permission', async () => {
  nativeModule.requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await recognizeSpeech()).toBe('denied');
});

test('keeps a partial transcript that an error follows', async () => {
  emitOnStart(
    ['result', { isFinal: false, results: [{ transcript: 'two eggs' }] }],
    ['error', { error: 'no-speech' }],
    ['end'],
  );

  expect(await recognizeSpeech()).toBe('finished');
  expect(listener.onTranscript).toHaveBeenLastCalledWith('two eggs');
});

test.each([
  ['no-speech', 'noSpeech'],
  ['service-not-allowed', 'denied'],
  ['language-not-supported', 'languageMissing'],
  ['busy', 'failed'],
])('maps the error %s to %s', async (error, expected) => {
  emitOnStart(['error', { error }], ['end']);

  expect(await recognizeSpeech()).toBe(expected);
});

test('aborts the recognizer and removes its listeners when the signal aborts', async () => {
  const controller = new AbortController();
  nativeModule.start.mockImplementation(() => controller.abort());
  nativeModule.abort.mockImplementation(() => mockListeners.get('end')?.());

  await recognizeSpeech('en-GB', controller.signal);

  expect(nativeModule.abort).toHaveBeenCalledTimes(1);
  expect(mockListeners.size).toBe(0);
});

test('does not listen if the signal aborts during the permission dialog', async () => {
  const controller = new AbortController();
  const outcome = recognizeSpeech('en-GB', controller.signal);

  controller.abort();
  await outcome;

  expect(nativeModule.start).not.toHaveBeenCalled();
});

test.each([
  ['download_success', 'installed'],
  ['download_scheduled', 'pending'],
  ['opened_dialog', 'pending'],
])('maps the download status %s to %s', async (status, expected) => {
  nativeModule.androidTriggerOfflineModelDownload.mockResolvedValue({ status });

  expect(await createDeviceSpeechRecognizer('de-AT').downloadLanguage()).toBe(expected);
  expect(nativeModule.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({ locale: 'de-DE' });
});
