import type { ReactNode } from 'react';
import { AiSettingsScreen } from '../../src/components/aiSettings/AiSettingsScreen';

export default function AiSettingsRoute(): ReactNode {
  return <AiSettingsScreen />;
}
