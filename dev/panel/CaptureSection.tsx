import type { ReactNode } from 'react';
import { Section, TextField } from '../../src/components/ui';
import { useStoreValue } from '../../src/hooks/useStoreValue';
import { FAKE_CAMERA_MODES, type FakeCamera } from '../fakes/FakeCamera';
import { FAKE_SPEECH_MODES, type FakeSpeechRecognizer } from '../fakes/FakeSpeechRecognizer';
import { StoreChoice } from './controls';

interface CaptureSectionProps {
  services: { speechRecognizer: FakeSpeechRecognizer; camera: FakeCamera };
}

export function CaptureSection({ services }: CaptureSectionProps): ReactNode {
  const { speechRecognizer, camera } = services;
  return (
    <Section title="Voice and camera">
      <TextField
        label="Spoken phrase"
        value={useStoreValue(speechRecognizer.phrase)}
        onChangeText={speechRecognizer.phrase.setValue}
        testID="dev.speech.phrase"
      />
      <StoreChoice
        label="Speech recognizer"
        store={speechRecognizer.mode}
        options={FAKE_SPEECH_MODES}
        testID="dev.speech.mode"
      />
      <StoreChoice
        label="Camera"
        store={camera.mode}
        options={FAKE_CAMERA_MODES}
        testID="dev.camera.mode"
      />
    </Section>
  );
}
