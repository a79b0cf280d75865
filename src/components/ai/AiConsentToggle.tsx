import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useAiAccess } from '../../hooks/ai/useAiAccess';
import { useUpdateSettings } from '../../hooks/useSettings';
import { ToggleRow } from '../ui';

export function describeAiConsent(host: string | null): string {
  const recipient = host
    ? `the language model at ${host}`
    : 'a language model provider that you choose';
  return `A meal, a photo or a summary of your log is sent to ${recipient}, only when you tap an AI button.`;
}

/** A row for a `ListGroup`. Without a provider, turning it on opens the provider form. */
export function AiConsentToggle(): ReactNode {
  const router = useRouter();
  const { status, host } = useAiAccess();
  const updateSettings = useUpdateSettings();

  const changeConsent = (isOn: boolean): void => {
    if (host) void updateSettings({ aiConsent: isOn, aiConsentHost: isOn ? host : null });
    else router.push('/settings/ai-provider');
  };

  return (
    <ToggleRow
      icon="sparkles-outline"
      title="AI features"
      subtitle={describeAiConsent(host)}
      isOn={status === 'on'}
      onChange={changeConsent}
      testID="ai.consent"
    />
  );
}
