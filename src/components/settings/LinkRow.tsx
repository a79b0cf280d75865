import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from '../ui';

interface LinkRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'subtitle' | 'isDanger'> {
  /** The last segment of a route under `/settings`. */
  screenName: string;
}

export function LinkRow({ screenName, ...props }: LinkRowProps): ReactNode {
  const router = useRouter();
  return (
    <ListRow
      {...props}
      onPress={() => router.navigate(`/settings/${screenName}`)}
      testID={`settings.${screenName}`}
    />
  );
}
