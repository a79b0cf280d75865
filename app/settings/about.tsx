import type { ReactNode } from 'react';
import { AboutCard } from '../../src/components/settings/AboutCard';
import { Licenses } from '../../src/components/settings/Licenses';
import { Banner, Screen, StackHeader } from '../../src/components/ui';
import { NOT_MEDICAL_NOTICE } from '../../src/domain/notices';

export default function AboutRoute(): ReactNode {
  return (
    <Screen testID="about" header={<StackHeader title="About" />}>
      <AboutCard />
      <Banner icon="medkit" message={NOT_MEDICAL_NOTICE} />
      <Licenses />
    </Screen>
  );
}
