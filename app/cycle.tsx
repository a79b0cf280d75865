import type { ReactNode } from 'react';
import { CycleScreen } from '../src/components/cycle/CycleScreen';
import { CycleTrackingOffScreen } from '../src/components/cycle/CycleTrackingOffScreen';
import { useDateParam } from '../src/hooks/useDateParam';
import { useSetting } from '../src/hooks/useSettings';

export default function CycleRoute(): ReactNode {
  const date = useDateParam();
  const isCycleEnabled = useSetting('cycleEnabled');
  return isCycleEnabled ? <CycleScreen initialDate={date} /> : <CycleTrackingOffScreen />;
}
