import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { SpeechOutcome } from '../../services/speech/speechRecognizer';
import { useAppStateListener } from '../useAppStateListener';

export type DictationStatus =
  SpeechOutcome | 'starting' | 'listening' | 'downloading' | 'downloadPending' | 'downloadFailed';

export interface Dictation {
  status: DictationStatus;
  text: string;
  /** Replaces the text with what the user typed, and stops listening. */
  editText: (text: string) => void;
  /** Listens again, and appends to the text. */
  startListening: () => void;
  /** Waits for the last words. */
  stopListening: () => void;
  /** Leaves the text exactly as it is. */
  cancelListening: () => void;
  downloadLanguage: () => void;
}

/** Dictates into an editable text. It starts listening on mount, and never in the background. */
export function useDictation(): Dictation {
  const { speechRecognizer } = useServices();
  const [status, setStatus] = useState<DictationStatus>('starting');
  const [text, setText] = useState('');
  const controllerRef = useRef<AbortController | null>(null);
  const cancelListening = (): void => controllerRef.current?.abort();

  const recognizeSpeech = (): void => {
    cancelListening();
    const controller = new AbortController();
    controllerRef.current = controller;
    const prefix = text.trim() === '' ? '' : `${text.trim()}, `;
    const listener = {
      onStart: () => setStatus('listening'),
      onTranscript: (transcript: string) => {
        if (!controller.signal.aborted) setText(prefix + transcript);
      },
    };
    void speechRecognizer.recognizeSpeech(listener, controller.signal).then((outcome) => {
      if (controllerRef.current === controller) setStatus(outcome);
    });
  };

  const recognizeFirstSpeech = useEffectEvent(recognizeSpeech);
  useEffect(() => {
    recognizeFirstSpeech();
    return () => controllerRef.current?.abort();
  }, []);

  // The permission dialog also takes the app out of the foreground, but before `listening`.
  useAppStateListener((isForeground) => {
    if (!isForeground && status === 'listening') speechRecognizer.stopListening();
  });

  return {
    status,
    text,
    editText: (newText) => {
      cancelListening();
      setText(newText);
    },
    startListening: () => {
      setStatus('starting');
      recognizeSpeech();
    },
    stopListening: speechRecognizer.stopListening,
    cancelListening,
    downloadLanguage: () => {
      setStatus('downloading');
      speechRecognizer.downloadLanguage().then(
        (result) => setStatus(result === 'installed' ? 'finished' : 'downloadPending'),
        () => setStatus('downloadFailed'),
      );
    },
  };
}
