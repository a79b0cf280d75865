import type { ReactNode } from 'react';
import { useFormatter } from '../../context/FormatterContext';
import type { ZonedTime } from '../../domain/dates/zonedTime';
import { DIMENSION_LABELS, type Dimension } from '../../domain/dimensions';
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

interface RecordRowProps {
  dimension: Dimension;
  title: string;
  detail: string;
  note?: string | null;
  time: ZonedTime;
  source: RecordSource;
  onPress: () => void;
}

/** The row of an entry or a sample. With large text, the time moves into the subtitle. */
export function RecordRow(props: RecordRowProps): ReactNode {
  const { dimension, title, detail, note, time, source, onPress } = props;
  const isLargeText = useIsLargeText();
  const timeText = useFormatter().formatTime(time);
  const sourceMark = SOURCE_MARKS[source];
  const typeLabel = DIMENSION_LABELS[dimension].singular;
  const spokenParts = [typeLabel, title, detail, note, timeText, sourceMark?.label];
  return (
    <ListRow
      title={title}
      subtitle={joinSummaryParts([isLargeText && timeText, detail, note])}
      spokenLabel={spokenParts.filter(Boolean).join(', ')}
      maxLineCount={isLargeText ? 3 : note ? 2 : 1}
      leading={<DimensionIcon dimension={dimension} />}
      trailing={
        <Row gap="md">
          {sourceMark && <Icon name={sourceMark.icon} size={16} color="textMuted" />}
          {!isLargeText && (
            <AppText variant="caption" color="textMuted">
              {timeText}
            </AppText>
          )}
        </Row>
      }
      onPress={onPress}
      testID={`entry.row.${dimension}`}
    />
  );
}
