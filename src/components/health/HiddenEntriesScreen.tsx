import type { ReactNode } from 'react';
import { useFormatter } from '../../context/FormatterContext';
import type { Entry } from '../../domain/entries/entry';
import { summarizeEntry } from '../../domain/entries/summarizeEntry';
import { describeCopy } from '../../domain/health/describeImports';
import { useAnnotateEntry, useHiddenEntries } from '../../hooks/health/useImports';
import { useToday } from '../../hooks/useToday';
import { Footnote } from '../settings/Footnote';
import {
  AppText,
  DimensionIcon,
  EmptyState,
  ListGroup,
  ListRow,
  QueryContent,
  Screen,
  StackHeader,
} from '../ui';

function HiddenEntryList({ entries }: { entries: Entry[] }): ReactNode {
  const formatter = useFormatter();
  const today = useToday();
  const annotateEntry = useAnnotateEntry();
  return (
    <ListGroup>
      {entries.map((entry) => {
        const { title } = summarizeEntry(entry, formatter);
        const subtitle = describeCopy(entry, today, formatter);
        return (
          <ListRow
            key={entry.id}
            title={title}
            subtitle={subtitle}
            spokenLabel={`Show again: ${title}, ${subtitle}`}
            leading={<DimensionIcon dimension={entry.type} />}
            trailing={
              <AppText variant="bodyStrong" color="accent">
                Show
              </AppText>
            }
            onPress={() => void annotateEntry({ id: entry.id, isHidden: false })}
            testID="hidden.show"
          />
        );
      })}
    </ListGroup>
  );
}

export function HiddenEntriesScreen(): ReactNode {
  return (
    <Screen header={<StackHeader title="Hidden entries" />} testID="hidden.screen">
      <QueryContent query={useHiddenEntries()} skeletonHeights={[190]}>
        {(entries) =>
          entries.length === 0 ? (
            <EmptyState
              icon="eye-off"
              title="Nothing is hidden"
              message="If your wearable gets a night or a workout wrong, open it in History and hide it."
              testID="hidden.empty"
            />
          ) : (
            <>
              <HiddenEntryList entries={entries} />
              <Footnote>Hidden entries count in no total, trend or pattern.</Footnote>
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
