import type { ReactNode } from 'react';
import { useFormatter } from '../../context/FormatterContext';
import { unitsSchema, type Quantity } from '../../domain/units/units';
import { useUpdateSettings } from '../../hooks/useSettings';
import { AppText, Section, SegmentedControl } from '../ui';

/** Each example is in the stored unit. */
const QUANTITIES: Record<Quantity, { title: string; exampleValue: number }> = {
  weight: { title: 'Weight', exampleValue: 70 },
  temperature: { title: 'Temperature', exampleValue: 36.6 },
  glucose: { title: 'Blood glucose', exampleValue: 90 },
  volume: { title: 'Water', exampleValue: 500 },
};

export function UnitChoice({ quantity }: { quantity: Quantity }): ReactNode {
  const { units, formatQuantity } = useFormatter();
  const updateSettings = useUpdateSettings();
  const { title, exampleValue } = QUANTITIES[quantity];
  return (
    <Section
      title={title}
      accessory={
        <AppText variant="caption" color="textMuted">
          For example, {formatQuantity(exampleValue, quantity)}
        </AppText>
      }
    >
      <SegmentedControl
        label={`${title} unit`}
        options={unitsSchema.shape[quantity].options.map((unit) => ({ value: unit, label: unit }))}
        value={units[quantity]}
        onChange={(unit) => void updateSettings({ units: { ...units, [quantity]: unit } })}
        testID={`units.${quantity}`}
      />
    </Section>
  );
}
