import type { ReactNode } from 'react';
import { InsightsScreen } from '../../src/components/patterns/InsightsScreen';

export default function InsightsRoute(): ReactNode {
  return <InsightsScreen />;
}
