import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { listLoggingTips } from '../../domain/insights/loggingProgress';
import type { DailyValues } from '../../domain/metrics/dailyValues';
import { useSetting } from '../../hooks/useSettings';
import { DimensionIcon, Icon, ListGroup, ListRow, Section } from '../ui';

export function LoggingTips({ dailyValues }: { dailyValues: DailyValues }): ReactNode {
  const router = useRouter();
  const tips = listLoggingTips(dailyValues, useSetting('hiddenTiles'));
  if (tips.length === 0) return null;
  return (
    <Section title="What to log next">
      <ListGroup>
        {tips.map(({ entryType, title, reason }) => (
          <ListRow
            key={entryType}
            title={title}
            subtitle={reason}
            leading={<DimensionIcon dimension={entryType} />}
            trailing={<Icon name="add" size={22} color="accent" />}
            onPress={() => router.push({ pathname: '/entry/new', params: { type: entryType } })}
            testID={`insights.tip.${entryType}`}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
