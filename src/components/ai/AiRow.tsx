import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useAiAccess } from '../../hooks/ai/useAiAccess';
import { ListRow } from '../ui';

/** The row in Settings that opens Settings > AI. */
export function AiRow(): ReactNode {
  const router = useRouter();
  const { status, host } = useAiAccess();
  return (
    <ListRow
      icon="sparkles-outline"
      title="AI features"
      subtitle={
        status === 'on' ? `On · sends to ${host} only when you ask` : 'Off · nothing is sent'
      }
      onPress={() => router.push('/settings/ai')}
      testID="settings.ai"
    />
  );
}
