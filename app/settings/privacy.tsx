import type { ReactNode } from 'react';
import { PRIVACY_SECTIONS } from '../../src/components/settings/privacySections';
import {
  AppText,
  Card,
  Icon,
  ListGroup,
  ListRow,
  Screen,
  Section,
  StackHeader,
} from '../../src/components/ui';

export default function PrivacyRoute(): ReactNode {
  return (
    <Screen testID="privacy" header={<StackHeader title="Your privacy" />}>
      <Card isHero>
        <Icon name="shield-checkmark" size={36} color="accent" />
        <AppText variant="heading">Your log stays on this phone</AppText>
        <AppText>
          Tessera has no account, server, ads or analytics. Your data leaves only when you tap an AI
          feature or share a file.
        </AppText>
      </Card>
      {PRIVACY_SECTIONS.map(({ title, facts }) => (
        <Section key={title} title={title}>
          <ListGroup>
            {facts.map((fact) => (
              <ListRow key={fact.title} {...fact} />
            ))}
          </ListGroup>
        </Section>
      ))}
    </Screen>
  );
}
