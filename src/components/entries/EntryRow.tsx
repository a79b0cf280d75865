import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormatter } from '../../context/FormatterContext';
import { DIMENSION_LABELS } from '../../domain/dimensions';
import { getDisplayTime, type Entry } from '../../domain/entries/entry';
import { summarizeEntry } from '../../domain/entries/summarizeEntry';
import type { RecordSource } from '../../domain/recordSource';
import { joinSummaryParts } from '../../domain/text/labels';
import { useIsLargeText, type IconName } from '../../theme';
import { AppText, DimensionIcon, Icon, ListRow, Row } from '../ui';

const SOURCE_MARKS: Partial<Record<RecordSource, { icon: IconName; label: string }>> = {
  voice: { icon: 'mic-outline', label: 'by voice' },
  photo: { icon: 'camera-outline', label: 'from a photo' },
  file: { icon: 'document-outline', label: 'from a file' },
  import: { icon: 'watch-outline', label: 'from Health Connect' },
};

/** One entry in a list. A press opens it. */
export function EntryRow({ entry }: { entry: Entry }): ReactNode {
  const router = useRouter();
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const { title, detail } = summarizeEntry(entry, formatter);
  const subtitle = joinSummaryParts([detail, entry.note]);
  const time = formatter.formatTime(getDisplayTime(entry));
  const sourceMark = SOURCE_MARKS[entry.source];
  const typeLabel = DIMENSION_LABELS[entry.type].singular;
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      spokenLabel={[typeLabel, title, subtitle, time, sourceMark?.label].filter(Boolean).join(', ')}
      maxLineCount={entry.note || isLargeText ? 2 : 1}
      leading={<DimensionIcon dimension={entry.type} />}
      trailing={
        <Row gap="md">
          {sourceMark && <Icon name={sourceMark.icon} size={16} color="textMuted" />}
          <AppText variant="caption" color="textMuted">
            {time}
          </AppText>
        </Row>
      }
      onPress={() => router.navigate({ pathname: '/entry/[id]', params: { id: entry.id } })}
      testID={`entry.row.${entry.type}`}
    />
  );
}
