import type { ReactNode } from 'react';
import { useFormatter } from '../../context/FormatterContext';
import { joinSummaryParts } from '../../domain/text/labels';
import { useReminderPermission } from '../../hooks/useReminder';
import { useSetting } from '../../hooks/useSettings';
import { useTileChoices } from '../../hooks/useTileChoices';
import { HealthConnectRow } from '../health/HealthConnectRow';
import { ListGroup, Section } from '../ui';
import { CycleTrackingRow } from './CycleTrackingRow';
import { LinkRow } from './LinkRow';

function useReminderSummary(): string {
  const { formatMinuteOfDay } = useFormatter();
  const minuteOfDay = useSetting('reminderMinuteOfDay');
  const { isDenied } = useReminderPermission();
  if (minuteOfDay === null) return 'Off';
  return isDenied ? 'Notifications are blocked' : `At ${formatMinuteOfDay(minuteOfDay)}`;
}

export function TrackingSection(): ReactNode {
  const { units } = useFormatter();
  const { availableTiles, shownTiles } = useTileChoices();
  return (
    <Section title="Tracking">
      <ListGroup>
        <HealthConnectRow />
        <CycleTrackingRow />
        <LinkRow
          screenName="units"
          icon="speedometer-outline"
          title="Units"
          subtitle={joinSummaryParts(Object.values(units))}
        />
        <LinkRow
          screenName="tiles"
          icon="grid-outline"
          title="Today's tiles"
          subtitle={`${shownTiles.length} of ${availableTiles.length} shown`}
        />
        <LinkRow
          screenName="reminder"
          icon="notifications-outline"
          title="Daily reminder"
          subtitle={useReminderSummary()}
        />
      </ListGroup>
    </Section>
  );
}
