import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BRISTOL_LABELS, SEVERITY_LABELS } from '../../domain/entries/entryLabels';
import type { EntryFormContext } from '../../domain/forms/entryForm';
import { createGutFormSchema, createGutFormValues } from '../../domain/forms/gutForm';
import { capitalizeLabel } from '../../domain/text/labels';
import { useRecordForm } from '../../hooks/useRecordForm';
import { AppText, Card, FieldError, Row } from '../ui';
import { EntryFormScreen } from './EntryFormScreen';
import { BristolDrawing } from './fields/BristolDrawing';
import { ChoiceTiles, listScaleOptions } from './fields/ChoiceTiles';
import { FormField, type FieldProps } from './FormField';
import { TimeHeader } from './TimeHeader';

const SEVERITY_OPTIONS = listScaleOptions(SEVERITY_LABELS);
const BRISTOL_OPTIONS = listScaleOptions(BRISTOL_LABELS).map(({ value, label }) => ({
  value,
  label: String(value),
  spokenLabel: `Type ${value}, ${label}`,
}));

function BristolPicker({ value, onChange, error }: FieldProps<number | null>): ReactNode {
  return (
    <Card>
      <View>
        <AppText variant="heading">{value === null ? 'Stool type' : `Type ${value}`}</AppText>
        <AppText variant="caption" color="textMuted">
          {value === null ? 'Pick the closest on the Bristol scale' : BRISTOL_LABELS[value]}
        </AppText>
      </View>
      <ChoiceTiles
        label="Stool type"
        options={BRISTOL_OPTIONS}
        value={value}
        onChange={onChange}
        onClear={() => onChange(null)}
        color="gut"
        minTileWidth={48}
        renderPicture={(type, color) => <BristolDrawing type={type} color={color} />}
        testID="gut.bristol"
      />
      <Row isSpread>
        <AppText variant="caption" color="textMuted">
          1 · Hard
        </AppText>
        <AppText variant="caption" color="textMuted">
          7 · Watery
        </AppText>
      </Row>
      <FieldError message={error} />
    </Card>
  );
}

export function GutForm({ context }: { context: EntryFormContext<'gut'> }): ReactNode {
  const form = useRecordForm(createGutFormSchema, () => createGutFormValues(context));
  return (
    <EntryFormScreen form={form} entry={context.entry} header={<TimeHeader title="Gut" />}>
      <FormField control={form.control} name="details.bristol">
        {(field) => <BristolPicker {...field} />}
      </FormField>
      <Card>
        {(['bloating', 'pain'] as const).map((symptom) => (
          <FormField key={symptom} control={form.control} name={`details.${symptom}`}>
            {(field) => (
              <>
                <AppText variant="bodyStrong">{capitalizeLabel(symptom)}</AppText>
                <ChoiceTiles
                  {...field}
                  label={capitalizeLabel(symptom)}
                  options={SEVERITY_OPTIONS}
                  onClear={() => field.onChange(null)}
                  color="gut"
                  testID={`gut.${symptom}`}
                />
              </>
            )}
          </FormField>
        ))}
      </Card>
    </EntryFormScreen>
  );
}
