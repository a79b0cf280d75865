import type { ReactNode } from 'react';
import { NOT_MEDICAL_NOTICE } from '../../domain/notices';
import { AiConsentToggle } from '../ai/AiConsentToggle';
import { Footnote } from '../settings/Footnote';
import { ListGroup, ListRow, Screen, Section, StackHeader, type ListRowProps } from '../ui';
import { MutedTopicsSection } from './MutedTopicsSection';
import { ProviderSection } from './ProviderSection';

const SENT_DATA_ROWS: ListRowProps[] = [
  { icon: 'mic-outline', title: 'Voice meal', subtitle: 'The text of what you said, never audio' },
  {
    icon: 'camera-outline',
    title: 'Photo meal',
    subtitle: 'One resized photo, without its location',
  },
  { icon: 'leaf-outline', title: 'Gut guidance', subtitle: 'That one meal, without its note' },
  {
    icon: 'sparkles-outline',
    title: 'Insights',
    subtitle: 'Daily values for 90 days and your patterns, without notes',
  },
  {
    icon: 'chatbubble-outline',
    title: 'Ask',
    subtitle:
      'Your question, the last 10 messages and a summary of your log. Notes only if you ask about them',
  },
];

export function AiSettingsScreen(): ReactNode {
  return (
    <Screen testID="aiSettings" header={<StackHeader title="AI settings" />}>
      <ListGroup>
        <AiConsentToggle />
      </ListGroup>
      <ProviderSection />
      <MutedTopicsSection />
      <Section title="What each feature sends">
        <ListGroup>
          {SENT_DATA_ROWS.map((row) => (
            <ListRow key={row.title} {...row} />
          ))}
        </ListGroup>
        <Footnote>{NOT_MEDICAL_NOTICE}</Footnote>
      </Section>
    </Screen>
  );
}
