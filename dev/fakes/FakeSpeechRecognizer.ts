import { createStore } from '../../src/domain/createStore';
import type { SpeechRecognizer } from '../../src/services/speech/speechRecognizer';

/** `finished` hears the phrase; `listening` hears it, then waits for Stop. The rest fail. */
export const FAKE_SPEECH_MODES = [
  'finished',
  'listening',
  'noSpeech',
  'denied',
  'unsupported',
  'languageMissing',
  'failed',
] as const;

/** Hears `phrase` one word at a time. */
export class FakeSpeechRecognizer implements SpeechRecognizer {
  readonly mode = createStore<(typeof FAKE_SPEECH_MODES)[number]>('finished');
  readonly phrase = createStore('two eggs and toast');
  isListening = false;

  constructor(private readonly wordDelayMs = 10) {}

  recognizeSpeech: SpeechRecognizer['recognizeSpeech'] = async (listener, signal) => {
    const mode = this.mode.getValue();
    if (mode !== 'finished' && mode !== 'listening') return mode;
    const words = this.phrase.getValue().split(' ');
    this.isListening = true;
    signal.addEventListener('abort', this.stopListening);
    listener.onStart();
    for (let wordCount = 1; this.isListening; wordCount += 1) {
      await new Promise((resolve) => setTimeout(resolve, this.wordDelayMs));
      if (wordCount <= words.length) listener.onTranscript(words.slice(0, wordCount).join(' '));
      else if (mode === 'finished') this.stopListening();
    }
    return 'finished';
  };

  stopListening = (): void => {
    this.isListening = false;
  };

  downloadLanguage: SpeechRecognizer['downloadLanguage'] = async () => {
    this.mode.setValue('finished');
    return 'installed';
  };
}
