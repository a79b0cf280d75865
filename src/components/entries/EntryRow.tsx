import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormatter } from '../../context/FormatterContext';
import { getDisplayTime, type Entry } from '../../domain/entries/entry';
import { summarizeEntry } from '../../domain/entries/summarizeEntry';
import { RecordRow } from './RecordRow';

/** One entry in a list. A press opens it. */
export function EntryRow({ entry }: { entry: Entry }): ReactNode {
  const router = useRouter();
  const summary = summarizeEntry(entry, useFormatter());
  return (
    <RecordRow
      {...summary}
      dimension={entry.type}
      note={entry.note}
      time={getDisplayTime(entry)}
      source={entry.source}
      onPress={() => router.navigate({ pathname: '/entry/[id]', params: { id: entry.id } })}
    />
  );
}
