/** How a recognition ended. `unsupported` means that the phone has no on-device recognizer. */
export type SpeechOutcome =
  'finished' | 'noSpeech' | 'denied' | 'unsupported' | 'languageMissing' | 'failed';

export interface SpeechListener {
  /** The microphone is on. */
  onStart: () => void;
  /** Receives the whole text of the utterance so far. */
  onTranscript: (transcript: string) => void;
}

/** Turns speech into text on the phone. No implementation may send audio anywhere. */
export interface SpeechRecognizer {
  /** Asks for the microphone if necessary, then listens until a pause. It never rejects. */
  recognizeSpeech: (listener: SpeechListener, signal: AbortSignal) => Promise<SpeechOutcome>;
  /** Ends the current recognition with what it has heard. */
  stopListening: () => void;
  /** `pending` means that Android finishes the download by itself. Rejects on failure. */
  downloadLanguage: () => Promise<'installed' | 'pending'>;
}
