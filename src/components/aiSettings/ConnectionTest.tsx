import { useState, type ReactNode } from 'react';
import type { AiRequest } from '../../domain/ai/aiRequest';
import { useAiAction } from '../../hooks/ai/useAiAction';
import { AiActionPanel } from '../ai/AiActionPanel';
import { Banner } from '../ui';

const TEST_REQUEST: AiRequest<'testConnection'> = { call: 'testConnection', input: {} };

export function ConnectionTest(): ReactNode {
  const action = useAiAction();
  const [isConnected, setIsConnected] = useState(false);

  const testConnection = async (request: AiRequest<'testConnection'>): Promise<void> => {
    setIsConnected(false);
    setIsConnected((await action.run((sendRequest) => sendRequest(request))) !== null);
  };

  return (
    <>
      {isConnected && (
        <Banner
          icon="checkmark-circle"
          color="activity"
          title="Connected"
          message="The model answered. Nothing from your log was sent."
        />
      )}
      <AiActionPanel
        action={action}
        request={TEST_REQUEST}
        label="Test connection"
        variant="secondary"
        hasSettingsLink={false}
        onSend={(request) => void testConnection(request)}
        testID="aiSettings.test"
      />
    </>
  );
}
