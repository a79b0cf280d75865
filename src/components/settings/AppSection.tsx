import type { ReactNode } from 'react';
import { useSetting } from '../../hooks/useSettings';
import { readAppInfo } from '../../services/appInfo';
import { ListGroup, Section } from '../ui';
import { APPEARANCE_LABELS } from './AppearanceChoices';
import { LinkRow } from './LinkRow';
import { SuggestRow } from './SuggestRow';

export function AppSection(): ReactNode {
  return (
    <Section title="App">
      <ListGroup>
        <LinkRow
          screenName="appearance"
          icon="contrast-outline"
          title="Appearance"
          subtitle={APPEARANCE_LABELS[useSetting('appearance')].title}
        />
        <SuggestRow />
        <LinkRow
          screenName="about"
          icon="information-circle-outline"
          title="About"
          subtitle={`Version ${readAppInfo().version}`}
        />
      </ListGroup>
    </Section>
  );
}
