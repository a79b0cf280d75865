import type { ReactNode } from 'react';
import { DimensionIcon, Icon, ListGroup, ListRow, Section } from '../ui';
import type { SuggestedQuestion } from './suggestedQuestions';

interface SuggestionListProps {
  suggestions: readonly SuggestedQuestion[];
  /** Null shows the questions as examples that cannot be pressed. */
  onSelect: ((text: string) => void) | null;
}

export function SuggestionList({ suggestions, onSelect }: SuggestionListProps): ReactNode {
  return (
    <Section title={onSelect ? 'Try asking' : 'With AI on, you could ask'}>
      <ListGroup>
        {suggestions.map(({ text, dimension }) => (
          <ListRow
            key={text}
            title={text}
            leading={<DimensionIcon dimension={dimension} />}
            trailing={onSelect && <Icon name="add" size={22} color="accent" />}
            onPress={onSelect ? () => onSelect(text) : undefined}
            testID="ask.suggestion"
          />
        ))}
      </ListGroup>
    </Section>
  );
}
