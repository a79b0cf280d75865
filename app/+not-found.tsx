import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState, Screen } from '../src/components/ui';

export default function NotFoundRoute(): ReactNode {
  const router = useRouter();
  return (
    <Screen testID="notFound">
      <EmptyState
        icon="compass"
        title="Nothing here"
        message="This link doesn't lead to a page in Tessera."
        action={{ label: 'Go to Today', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
