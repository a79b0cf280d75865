import type { ReactNode } from 'react';
import type { Entry } from '../../domain/entries/entry';
import { EntryRow } from '../entries/EntryRow';
import { ListGroup, Section } from '../ui';

interface EntrySectionProps {
  title: string;
  entries: readonly Entry[];
  /** Shown above the entries. */
  children?: ReactNode;
}

/** Renders nothing without entries. */
export function EntrySection({ title, entries, children }: EntrySectionProps): ReactNode {
  if (entries.length === 0) return null;
  return (
    <Section title={title}>
      {children}
      <ListGroup>
        {entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
      </ListGroup>
    </Section>
  );
}
