import type { ReactNode } from 'react';
import { LinkRow } from './LinkRow';

export function PrivacyRow(): ReactNode {
  return (
    <LinkRow
      screenName="privacy"
      icon="shield-checkmark-outline"
      title="Your privacy"
      subtitle="What is stored and what is sent"
    />
  );
}
