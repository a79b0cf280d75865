import {
  ExpoSpeechRecognitionModule as nativeModule,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { SpeechListener, SpeechOutcome, SpeechRecognizer } from './speechRecognizer';

/** Below Android 13 the library ignores `requiresOnDeviceRecognition`, and audio can be uploaded. */
const MIN_ON_DEVICE_API_LEVEL = 33;

const OUTCOMES_BY_ERROR: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechOutcome>> = {
  aborted: 'finished',
  'no-speech': 'noSpeech',
  'speech-timeout': 'noSpeech',
  'not-allowed': 'denied',
  'service-not-allowed': 'denied',
  'language-not-supported': 'languageMissing',
};

function isOnDeviceRecognitionSupported(): boolean {
  return (
    Number(Platform.Version) >= MIN_ON_DEVICE_API_LEVEL &&
    nativeModule.supportsOnDeviceRecognition()
  );
}

/** Returns the locale of languageTag's region, or else any locale of its language. */
function findLocale(locales: readonly string[], languageTag: string): string | undefined {
  const [language] = languageTag.split('-');
  return (
    locales.find((locale) => `${languageTag}-`.startsWith(`${locale}-`)) ??
    locales.find((locale) => locale.split('-')[0] === language)
  );
}

function listenUntilEnd(
  locale: string,
  listener: SpeechListener,
  signal: AbortSignal,
): Promise<SpeechOutcome> {
  let hasTranscript = false;
  let errorOutcome: SpeechOutcome | undefined;
  const abortRecognition = (): void => nativeModule.abort();
  const subscriptions = [
    nativeModule.addListener('start', listener.onStart),
    nativeModule.addListener('result', ({ results: [result] }) => {
      if (!result?.transcript) return;
      hasTranscript = true;
      listener.onTranscript(result.transcript);
    }),
    nativeModule.addListener('error', ({ error }) => {
      errorOutcome = OUTCOMES_BY_ERROR[error] ?? 'failed';
    }),
  ];
  signal.addEventListener('abort', abortRecognition);
  return new Promise<SpeechOutcome>((resolve) => {
    // `end` follows every result and every error.
    subscriptions.push(
      nativeModule.addListener('end', () =>
        resolve(hasTranscript ? 'finished' : (errorOutcome ?? 'noSpeech')),
      ),
    );
    nativeModule.start({
      lang: locale,
      requiresOnDeviceRecognition: true,
      interimResults: true,
      maxAlternatives: 1,
    });
  }).finally(() => {
    subscriptions.forEach((subscription) => subscription.remove());
    signal.removeEventListener('abort', abortRecognition);
  });
}

export function createDeviceSpeechRecognizer(languageTag: string): SpeechRecognizer {
  const recognizeSpeech: SpeechRecognizer['recognizeSpeech'] = async (listener, signal) => {
    if (!isOnDeviceRecognitionSupported()) return 'unsupported';
    const { locales, installedLocales } = await nativeModule.getSupportedLocales({});
    const locale = findLocale(installedLocales, languageTag);
    if (!locale) return findLocale(locales, languageTag) ? 'languageMissing' : 'unsupported';
    if (!(await nativeModule.requestPermissionsAsync()).granted) return 'denied';
    return signal.aborted ? 'finished' : listenUntilEnd(locale, listener, signal);
  };

  return {
    recognizeSpeech: (listener, signal) => recognizeSpeech(listener, signal).catch(() => 'failed'),
    stopListening: () => nativeModule.stop(),
    downloadLanguage: async () => {
      const { locales } = await nativeModule.getSupportedLocales({});
      const locale = findLocale(locales, languageTag) ?? languageTag;
      const { status } = await nativeModule.androidTriggerOfflineModelDownload({ locale });
      return status === 'download_success' ? 'installed' : 'pending';
    },
  };
}
