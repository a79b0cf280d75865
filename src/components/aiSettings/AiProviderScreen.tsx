import { useState, type ReactNode } from 'react';
import { getProviderHost, type AiProviderForm } from '../../domain/ai/aiProvider';
import { useAiAccess } from '../../hooks/ai/useAiAccess';
import { useAiProviderSettings } from '../../hooks/ai/useAiProviderSettings';
import { useGoBack } from '../../hooks/useGoBack';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { describeAiConsent } from '../ai/AiConsentToggle';
import { Dialog } from '../ui';
import { ProviderForm } from './ProviderForm';

/** Saves a provider, then asks for consent unless its host already has it. */
export function AiProviderScreen(): ReactNode {
  const goBack = useGoBack();
  const access = useAiAccess();
  const updateSettings = useUpdateSettings();
  const { keyHost, saveProvider } = useAiProviderSettings();
  const [hostAwaitingConsent, setHostAwaitingConsent] = useState<string | null>(null);

  const submitForm = async (form: AiProviderForm): Promise<void> => {
    if (!(await saveProvider(form))) return;
    const host = getProviderHost(form);
    if (access.status === 'on' && access.host === host) goBack();
    else setHostAwaitingConsent(host);
  };
  const answerConsent = async (isGiven: boolean): Promise<void> => {
    setHostAwaitingConsent(null);
    if (isGiven) await updateSettings({ aiConsent: true, aiConsentHost: hostAwaitingConsent });
    goBack();
  };

  return (
    <>
      <ProviderForm provider={useSetting('aiProvider')} keyHost={keyHost} onSubmit={submitForm} />
      <Dialog
        isVisible={hostAwaitingConsent !== null}
        title="Turn on AI features?"
        message={describeAiConsent(hostAwaitingConsent)}
        dismissLabel="Not now"
        onDismiss={() => void answerConsent(false)}
        actions={[
          {
            label: 'Turn on',
            onPress: () => void answerConsent(true),
            testID: 'aiProvider.consent',
          },
        ]}
      />
    </>
  );
}
