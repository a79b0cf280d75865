import type { ReactNode } from 'react';
import { ListGroup, Section } from '../ui';
import { LinkRow } from './LinkRow';

export function DataSection(): ReactNode {
  return (
    <Section title="Your data">
      <ListGroup>
        <LinkRow
          screenName="export"
          icon="share-outline"
          title="Export"
          subtitle="A full backup, or CSV for spreadsheets"
        />
        <LinkRow
          screenName="import"
          icon="download-outline"
          title="Restore or import"
          subtitle="A backup, or a Daylio or drip export"
        />
        <LinkRow
          screenName="report"
          icon="document-text-outline"
          title="Health report"
          subtitle="A PDF for a doctor or dietitian"
        />
        <LinkRow screenName="delete" icon="trash-outline" title="Delete all data" isDanger />
      </ListGroup>
    </Section>
  );
}
