import type { ReactNode } from 'react';
import { AppearanceChoices } from '../../src/components/settings/AppearanceChoices';
import { Screen, StackHeader } from '../../src/components/ui';

export default function AppearanceRoute(): ReactNode {
  return (
    <Screen testID="appearance" header={<StackHeader title="Appearance" />}>
      <AppearanceChoices />
    </Screen>
  );
}
