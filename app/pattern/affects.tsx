import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { TopicScreen } from '../../src/components/patterns/TopicScreen';
import { TOPIC_IDS } from '../../src/domain/patterns/reviewLinks';

export default function TopicRoute(): ReactNode {
  const router = useRouter();
  const params = useLocalSearchParams();
  return (
    <TopicScreen
      topic={TOPIC_IDS.find((topic) => topic === params.topic) ?? 'sleep'}
      onSelectTopic={(topic) => router.setParams({ topic })}
    />
  );
}
