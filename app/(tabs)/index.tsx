import type { ReactNode } from 'react';
import { Screen, TabHeader } from '../../src/components/ui';
import { useFormatter } from '../../src/context/FormatterContext';
import { useToday } from '../../src/hooks/useToday';

export default function TodayRoute(): ReactNode {
  const overline = useFormatter().formatDate(useToday(), 'full');
  return (
    <Screen isTab testID="today" header={<TabHeader title="Today" overline={overline} />}>
      {null}
    </Screen>
  );
}
