import type { ReactNode } from 'react';
import { useFormatter } from '../../../context/FormatterContext';
import {
  convertToCaffeineMg,
  UNITS_BY_SUBSTANCE_KIND,
  type SubstanceUnit,
} from '../../../domain/entries/substances';
import { SUBSTANCE_UNIT_LABELS } from '../../../domain/entries/summarizeEntry';
import { parseNumberInput } from '../../../domain/forms/numberInput';
import { getAmountStep, type Dose } from '../../../domain/forms/substancePresets';
import { AppText, Card } from '../../ui';
import type { FieldProps } from '../FormField';
import { ChoiceTiles } from './ChoiceTiles';
import { NumberStepper } from './NumberStepper';

interface DoseFieldProps extends FieldProps<string> {
  dose: Omit<Dose, 'amount'>;
  onUnitChange: (unit: SubstanceUnit) => void;
}

/** The amount of a substance, with the units that fit its kind. */
export function DoseField({ dose, onUnitChange, ...field }: DoseFieldProps): ReactNode {
  const { formatNumber } = useFormatter();
  const { kind, unit } = dose;
  const amount = parseNumberInput(field.value);
  const step = getAmountStep(dose);
  const unitOptions = UNITS_BY_SUBSTANCE_KIND[kind].map((value) => ({
    value,
    label: SUBSTANCE_UNIT_LABELS[value].plural,
  }));
  return (
    <Card>
      <NumberStepper
        {...field}
        label="Amount"
        unitLabel={SUBSTANCE_UNIT_LABELS[unit][amount === 1 ? 'singular' : 'plural']}
        step={step}
        startValue={step}
        color="substance"
        testID="substance.amount"
      />
      {unit === 'cup' && amount !== null && (
        <AppText variant="caption" color="textMuted" isCentered>
          About {formatNumber(convertToCaffeineMg({ amount, unit }))} mg of caffeine
        </AppText>
      )}
      {unit === 'drink' && (
        <AppText variant="caption" color="textMuted" isCentered>
          One drink is a small beer, a glass of wine or a shot.
        </AppText>
      )}
      {unitOptions.length > 1 && (
        <ChoiceTiles
          label="Unit"
          options={unitOptions}
          value={unit}
          onChange={onUnitChange}
          color="substance"
          testID="substance.unit"
        />
      )}
    </Card>
  );
}
