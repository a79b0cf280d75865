import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TrendsScreen } from '../../src/components/trends/TrendsScreen';
import type { TrendParams } from '../../src/domain/charts/trendSelection';

export default function TrendsRoute(): ReactNode {
  return <TrendsScreen params={useLocalSearchParams<TrendParams>()} />;
}
