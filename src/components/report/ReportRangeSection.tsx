import type { ReactNode } from 'react';
import { useFormatter } from '../../context/FormatterContext';
import { useServices } from '../../context/ServicesContext';
import { countDaysBetween, getRangeEndingOn, type DateRange } from '../../domain/dates/localDate';
import { useToday } from '../../hooks/useToday';
import { AppText, ListGroup, ListRow, Section, SegmentedControl } from '../ui';

const PRESETS = [
  { value: 14, label: '14 days' },
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: 365, label: '1 year' },
];
const BOUNDS = [
  { bound: 'startDate', title: 'From' },
  { bound: 'endDate', title: 'To' },
] as const;

interface ReportRangeSectionProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function ReportRangeSection({ range, onChange }: ReportRangeSectionProps): ReactNode {
  const { dateTimePicker } = useServices();
  const { formatDate } = useFormatter();
  const today = useToday();

  const pickBound = async (bound: keyof DateRange): Promise<void> => {
    const date = await dateTimePicker.pickDate(range[bound], today);
    if (date) onChange({ ...range, [bound]: date });
  };

  return (
    <Section title="Days">
      <SegmentedControl
        label="Length of the report"
        options={PRESETS}
        value={range.endDate === today ? countDaysBetween(range.startDate, today) + 1 : null}
        onChange={(dayCount) => onChange(getRangeEndingOn(today, dayCount))}
        testID="report.range"
      />
      <ListGroup>
        {BOUNDS.map(({ bound, title }) => {
          const dateText = formatDate(range[bound], 'shortWithYear');
          return (
            <ListRow
              key={bound}
              title={title}
              spokenLabel={`${title} ${dateText}`}
              trailing={
                <AppText variant="bodyStrong" color="accent">
                  {dateText}
                </AppText>
              }
              onPress={() => void pickBound(bound)}
              testID={`report.${bound}`}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
