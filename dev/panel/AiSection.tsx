import type { ReactNode } from 'react';
import { ListGroup, Section, ToggleRow } from '../../src/components/ui';
import type { AiProvider } from '../../src/domain/ai/aiProvider';
import type { Store } from '../../src/domain/createStore';
import { useStoreValue } from '../../src/hooks/useStoreValue';
import { readBundledAiProvider } from '../../src/services/ai/bundledAiProvider';
import { FAKE_AI_MODES, FAKE_AI_PROVIDER, type FakeAiClient } from '../FakeAiClient';
import { StoreChoice } from './controls';

interface AiSectionProps {
  services: { aiClient: FakeAiClient; bundledAiProvider: Store<AiProvider | null> };
}

export function AiSection({ services }: AiSectionProps): ReactNode {
  const { aiClient, bundledAiProvider } = services;
  const isRealClientUsed = useStoreValue(aiClient.isRealClientUsed);
  const hasEndpoint = useStoreValue(bundledAiProvider) !== null;

  // The real client gets the real build configuration, so it never looks up the fake's host.
  const selectClient = (isReal: boolean): void => {
    aiClient.isRealClientUsed.setValue(isReal);
    bundledAiProvider.setValue(isReal ? readBundledAiProvider() : FAKE_AI_PROVIDER);
  };

  return (
    <Section title="AI">
      <ListGroup>
        <ToggleRow
          title="Real client"
          subtitle="Sends requests to the provider in Settings"
          isOn={isRealClientUsed}
          onChange={selectClient}
          testID="dev.ai.realClient"
        />
        <ToggleRow
          title="Build has an endpoint"
          isOn={hasEndpoint}
          isDisabled={isRealClientUsed}
          onChange={(isOn) => bundledAiProvider.setValue(isOn ? FAKE_AI_PROVIDER : null)}
          testID="dev.ai.endpoint"
        />
      </ListGroup>
      <StoreChoice
        label="Fake response"
        store={aiClient.mode}
        options={FAKE_AI_MODES}
        testID="dev.ai.mode"
      />
    </Section>
  );
}
