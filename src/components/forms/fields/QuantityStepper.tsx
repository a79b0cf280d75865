import type { ReactNode } from 'react';
import type { QuantityInput } from '../../../domain/forms/quantityInput';
import type { DisplayUnit } from '../../../domain/units/units';
import type { ForegroundColor } from '../../../theme';
import type { FieldProps } from '../FormField';
import { NumberStepper } from './NumberStepper';

const STEPS: Record<DisplayUnit, { step: number; startValue: number }> = {
  kg: { step: 0.1, startValue: 70 },
  lb: { step: 0.2, startValue: 155 },
  '°C': { step: 0.1, startValue: 36.6 },
  '°F': { step: 0.1, startValue: 98 },
  'mg/dL': { step: 1, startValue: 90 },
  'mmol/L': { step: 0.1, startValue: 5 },
  ml: { step: 50, startValue: 250 },
  'fl oz': { step: 1, startValue: 8 },
};

interface QuantityStepperProps extends FieldProps<QuantityInput> {
  label: string;
  color: ForegroundColor;
  testID: string;
}

export function QuantityStepper({ value, onChange, ...props }: QuantityStepperProps): ReactNode {
  return (
    <NumberStepper
      {...props}
      {...STEPS[value.unit]}
      unitLabel={value.unit}
      value={value.text}
      onChange={(text) => onChange({ ...value, text })}
    />
  );
}
