import { useRouter } from 'expo-router';
import type { MetricPair } from '../domain/patterns/pattern';

export function useOpenPattern(): (pair: MetricPair) => void {
  const router = useRouter();
  return ({ predictor, outcome }) =>
    router.push({ pathname: '/pattern', params: { predictor, outcome } });
}
