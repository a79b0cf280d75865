import type { ReactNode } from 'react';
import { QuickLogSheet } from '../src/components/quickLog/QuickLogSheet';
import { useDateParam } from '../src/hooks/useDateParam';

export default function QuickLogRoute(): ReactNode {
  return <QuickLogSheet date={useDateParam()} />;
}
