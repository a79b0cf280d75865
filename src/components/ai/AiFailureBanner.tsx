import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import type { AiFailure } from '../../domain/ai/aiError';
import { Banner } from '../ui';

interface AiFailureBannerProps {
  failure: AiFailure;
  /** Pass false in Settings > AI itself. */
  hasSettingsLink?: boolean;
}

export function AiFailureBanner({
  failure,
  hasSettingsLink = true,
}: AiFailureBannerProps): ReactNode {
  const router = useRouter();
  const settingsAction = { label: 'Open AI settings', onPress: () => router.push('/settings/ai') };
  return (
    <Banner
      icon="alert-circle"
      color="danger"
      title={failure.message}
      message={failure.nextStep}
      actions={failure.needsSettings && hasSettingsLink ? [settingsAction] : undefined}
      testID="ai.failure"
    />
  );
}
