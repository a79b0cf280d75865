import type { ReactNode } from 'react';
import { LinkRow } from '../settings/LinkRow';

export function PrivacyPolicyRow(): ReactNode {
  return (
    <LinkRow
      screenName="privacy"
      icon="shield-checkmark-outline"
      title="Privacy policy"
      subtitle="How Tessera treats what it reads"
    />
  );
}
