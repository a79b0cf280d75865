import type { ReactNode } from 'react';
import { DIMENSION_LABELS, type Dimension } from '../../domain/dimensions';
import { ANALYSIS_DAY_COUNT } from '../../domain/patterns/pattern';
import type { ReportForm } from '../../hooks/useReportForm';
import { useTileChoices } from '../../hooks/useTileChoices';
import { Chip, ChipRow, ListGroup, Section, ToggleRow } from '../ui';

const EXTRAS = [
  {
    option: 'hasPatterns',
    icon: 'git-compare-outline',
    title: 'Patterns',
    subtitle: `Links between these areas, from ${ANALYSIS_DAY_COUNT} days`,
  },
  {
    option: 'hasDiary',
    icon: 'list-outline',
    title: 'Diary',
    subtitle: 'Every entry, day by day, with meal items',
  },
  {
    option: 'hasNotes',
    icon: 'create-outline',
    title: 'Your notes',
    subtitle: 'Word for word, as you wrote them',
  },
] as const;

export function ReportContentSections({ form }: { form: ReportForm }): ReactNode {
  const { options, changeOptions } = form;
  const { availableTiles } = useTileChoices();

  const toggleDimension = (dimension: Dimension): void => {
    const dimensions = options.dimensions.includes(dimension)
      ? options.dimensions.filter((chosenDimension) => chosenDimension !== dimension)
      : [...options.dimensions, dimension];
    changeOptions({ dimensions });
  };

  return (
    <>
      <Section title="Areas">
        <ChipRow>
          {availableTiles.map((dimension) => (
            <Chip
              key={dimension}
              role="checkbox"
              label={DIMENSION_LABELS[dimension].plural}
              color={dimension}
              isSelected={options.dimensions.includes(dimension)}
              onPress={() => toggleDimension(dimension)}
              testID={`report.${dimension}`}
            />
          ))}
        </ChipRow>
      </Section>
      <Section title="Also include">
        <ListGroup>
          {EXTRAS.map(({ option, ...row }) => (
            <ToggleRow
              key={option}
              {...row}
              isOn={options[option]}
              onChange={(isOn) => changeOptions({ [option]: isOn })}
              testID={`report.${option}`}
            />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}
