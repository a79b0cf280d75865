import type { ReactNode } from 'react';
import { AiProviderScreen } from '../../src/components/aiSettings/AiProviderScreen';

export default function AiProviderRoute(): ReactNode {
  return <AiProviderScreen />;
}
