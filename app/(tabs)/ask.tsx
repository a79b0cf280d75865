import type { ReactNode } from 'react';
import { AskScreen } from '../../src/components/ask/AskScreen';

export default function AskRoute(): ReactNode {
  return <AskScreen />;
}
