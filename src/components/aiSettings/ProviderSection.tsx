import { useIsFocused, useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAiAccess } from '../../hooks/ai/useAiAccess';
import { useAiProviderSettings } from '../../hooks/ai/useAiProviderSettings';
import { useSetting } from '../../hooks/useSettings';
import { Button, Dialog, ListGroup, ListRow, Section } from '../ui';
import { ConnectionTest } from './ConnectionTest';

export function ProviderSection(): ReactNode {
  const router = useRouter();
  const isFocused = useIsFocused();
  const { status, provider, host } = useAiAccess();
  const isOwnProvider = useSetting('aiProvider') !== null;
  const { keyHost, removeKey, removeProvider } = useAiProviderSettings();
  const [isRemoveDialogVisible, setIsRemoveDialogVisible] = useState(false);
  const editLabel = provider ? 'Use your own provider' : 'Set up a provider';

  return (
    <Section title="Provider">
      <ListGroup>
        {provider && (
          <ListRow
            icon="server-outline"
            title={host}
            subtitle={isOwnProvider ? provider.model : `${provider.model} · included with Tessera`}
          />
        )}
        {provider && keyHost === host && (
          <ListRow
            icon="key-outline"
            title="API key"
            subtitle="Encrypted on this phone"
            action={
              <Button
                variant="text"
                label="Remove"
                onPress={() => void removeKey()}
                testID="aiSettings.removeKey"
              />
            }
          />
        )}
        <ListRow
          icon={provider ? 'create-outline' : 'add-circle-outline'}
          title={isOwnProvider ? 'Edit provider' : editLabel}
          subtitle={provider ? undefined : 'Its address, a model and your key'}
          onPress={() => router.push('/settings/ai-provider')}
          testID="aiSettings.editProvider"
        />
        {isOwnProvider && (
          <ListRow
            isDanger
            icon="trash-outline"
            title="Remove provider"
            onPress={() => setIsRemoveDialogVisible(true)}
            testID="aiSettings.removeProvider"
          />
        )}
      </ListGroup>
      {/* The key discards a result once the provider or the API key may have changed. */}
      {status === 'on' && <ConnectionTest key={JSON.stringify([provider, keyHost, isFocused])} />}
      <Dialog
        isVisible={isRemoveDialogVisible}
        title="Remove this provider?"
        message="Its address and your key are deleted from this phone. Your insights and conversation stay."
        onDismiss={() => setIsRemoveDialogVisible(false)}
        actions={[
          {
            label: 'Remove provider',
            variant: 'danger',
            testID: 'aiSettings.confirmRemove',
            onPress: () => {
              setIsRemoveDialogVisible(false);
              void removeProvider();
            },
          },
        ]}
      />
    </Section>
  );
}
