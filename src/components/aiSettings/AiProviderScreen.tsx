import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import {
  aiProviderFormSchema,
  getProviderHost,
  type AiProviderForm,
} from '../../domain/ai/aiProvider';
import { useAiAccess } from '../../hooks/ai/useAiAccess';
import { useAiProviderSettings } from '../../hooks/ai/useAiProviderSettings';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useGoBack } from '../../hooks/useGoBack';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { describeAiConsent } from '../ai/AiConsentToggle';
import { DiscardDialog } from '../forms/DiscardDialog';
import { Button, Dialog, Screen, StackHeader } from '../ui';
import { ProviderFields } from './ProviderFields';

/** Saves a provider, then asks for consent unless its host already has it. */
export function AiProviderScreen(): ReactNode {
  const goBack = useGoBack();
  const access = useAiAccess();
  const provider = useSetting('aiProvider');
  const updateSettings = useUpdateSettings();
  const { keyHost, saveProvider } = useAiProviderSettings();
  const [hostAwaitingConsent, setHostAwaitingConsent] = useState<string | null>(null);
  const { control, handleSubmit, formState } = useForm<AiProviderForm>({
    resolver: zodResolver(aiProviderFormSchema),
    defaultValues: { baseUrl: provider?.baseUrl ?? '', model: provider?.model ?? '', apiKey: '' },
  });
  const guard = useDiscardGuard(formState.isDirty);

  const submitForm = async (form: AiProviderForm): Promise<void> => {
    if (!(await saveProvider(form))) return;
    const host = getProviderHost(form);
    if (access.status === 'on' && access.host === host) guard.leaveScreen(goBack);
    else setHostAwaitingConsent(host);
  };
  const answerConsent = async (isGiven: boolean): Promise<void> => {
    setHostAwaitingConsent(null);
    if (isGiven) await updateSettings({ aiConsent: true, aiConsentHost: hostAwaitingConsent });
    guard.leaveScreen(goBack);
  };

  return (
    <Screen
      testID="aiProvider"
      header={<StackHeader isModal title="AI provider" />}
      footer={
        <Button
          label="Save"
          isLoading={formState.isSubmitting}
          onPress={() => void handleSubmit(submitForm)()}
          testID="aiProvider.save"
        />
      }
    >
      <ProviderFields control={control} keyHost={keyHost} />
      <DiscardDialog guard={guard} />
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
    </Screen>
  );
}
