import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PatternScreen } from '../../src/components/patterns/PatternScreen';

export default function PatternRoute(): ReactNode {
  const { predictor, outcome } = useLocalSearchParams<{ predictor?: string; outcome?: string }>();
  return <PatternScreen predictor={predictor} outcome={outcome} />;
}
