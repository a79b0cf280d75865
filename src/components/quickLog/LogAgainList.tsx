import { useState, type ReactNode } from 'react';
import { useFormatter } from '../../context/FormatterContext';
import { summarizeEntry } from '../../domain/entries/summarizeEntry';
import type { Suggestion } from '../../domain/logAgain/suggestions';
import { joinSummaryParts } from '../../domain/text/labels';
import { useIsLargeText } from '../../theme';
import { AppText, Chip, DimensionIcon, Icon, ListGroup, ListRow, Row, Section } from '../ui';

interface LogAgainListProps {
  suggestions: readonly Suggestion[];
  isToday: boolean;
  onLog: (suggestion: Suggestion) => void;
}

export function LogAgainList({ suggestions, isToday, onLog }: LogAgainListProps): ReactNode {
  const [isUsualTimeUsed, setIsUsualTimeUsed] = useState(true);
  const hasCatchUp = suggestions.some(({ catchUpMinute }) => catchUpMinute !== null);
  const timeChoice = isToday && hasCatchUp && (
    <Chip
      role="checkbox"
      label="At usual times"
      isSelected={isUsualTimeUsed}
      onPress={() => setIsUsualTimeUsed(!isUsualTimeUsed)}
      testID="quickLog.usualTimes"
    />
  );
  return (
    <Section title="Log again" accessory={timeChoice}>
      <ListGroup fill="surfaceRaised">
        {suggestions.length === 0 && (
          <ListRow
            icon="repeat"
            title="Your usuals will appear here"
            subtitle="Log a meal, drink or activity once, and next time it takes one tap."
            testID="quickLog.empty"
          />
        )}
        {suggestions.map((suggestion) => (
          <SuggestionRow
            key={suggestion.key}
            suggestion={isUsualTimeUsed ? suggestion : { ...suggestion, catchUpMinute: null }}
            onLog={onLog}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

interface SuggestionRowProps extends Pick<LogAgainListProps, 'onLog'> {
  suggestion: Suggestion;
}

function SuggestionRow({ suggestion, onLog }: SuggestionRowProps): ReactNode {
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const { template, catchUpMinute } = suggestion;
  const { title, detail } = summarizeEntry(template, formatter);
  const time = catchUpMinute === null ? null : formatter.formatMinuteOfDay(catchUpMinute);
  const timeLabel = time ?? 'Now';
  return (
    <ListRow
      title={title}
      subtitle={joinSummaryParts([isLargeText && timeLabel, detail])}
      spokenLabel={`Log ${title}, ${detail}, ${time ? `at ${time}` : 'now'}`}
      maxLineCount={2}
      leading={<DimensionIcon dimension={template.type} />}
      trailing={
        <Row>
          {!isLargeText && (
            <AppText variant="caption" color="textMuted">
              {timeLabel}
            </AppText>
          )}
          <Icon name="add-circle" size={28} color="accent" />
        </Row>
      }
      onPress={() => onLog(suggestion)}
      testID="quickLog.suggestion"
    />
  );
}
