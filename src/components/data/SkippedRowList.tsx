import { useState, type ReactNode } from 'react';
import { useFormatter } from '../../context/FormatterContext';
import { formatCount } from '../../domain/format/formatCount';
import type { SkippedRow } from '../../domain/import/csvImport';
import { Button, ListGroup, ListRow, Section } from '../ui';

const INITIAL_ROW_COUNT = 5;
const ROWS_PER_STEP = 50;

export function SkippedRowList({ rows }: { rows: readonly SkippedRow[] }): ReactNode {
  const formatter = useFormatter();
  const [shownCount, setShownCount] = useState(INITIAL_ROW_COUNT);
  if (rows.length === 0) return null;
  return (
    <Section title={formatCount(rows.length, 'skipped row', formatter)}>
      <ListGroup>
        {rows.slice(0, shownCount).map(({ rowNumber, reason }) => (
          <ListRow key={rowNumber} title={`Row ${rowNumber}`} subtitle={reason} />
        ))}
      </ListGroup>
      {rows.length > shownCount && (
        <Button
          variant="text"
          label="Show more skipped rows"
          onPress={() => setShownCount(shownCount + ROWS_PER_STEP)}
        />
      )}
    </Section>
  );
}
