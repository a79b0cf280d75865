import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { SUBSTANCE_KINDS, type SubstanceKind } from '../../domain/entries/substances';
import type { EntryFormContext } from '../../domain/forms/entryForm';
import {
  changeDoseUnit,
  createDoseInput,
  createSubstanceFormSchema,
  createSubstanceFormValues,
  type DoseInput,
} from '../../domain/forms/substanceForm';
import { getDefaultDose, listDosePresets, type Dose } from '../../domain/forms/substancePresets';
import { capitalizeLabel, normalizeLabel } from '../../domain/text/labels';
import { useRecordForm } from '../../hooks/useRecordForm';
import type { IconName } from '../../theme';
import { Card, Chip, ChipRow, Icon, TextField } from '../ui';
import { EntryFormScreen } from './EntryFormScreen';
import { ChoiceTiles } from './fields/ChoiceTiles';
import { DoseField } from './fields/DoseField';
import { FormField } from './FormField';
import { TimeHeader } from './TimeHeader';

const KIND_OPTIONS = SUBSTANCE_KINDS.map((value) => ({ value, label: capitalizeLabel(value) }));
const KIND_ICONS: Record<SubstanceKind, IconName> = {
  caffeine: 'cafe',
  alcohol: 'wine',
  nicotine: 'flame',
  cannabis: 'leaf',
  other: 'medical',
};

export function SubstanceForm({ context }: { context: EntryFormContext<'substance'> }): ReactNode {
  const { entry, recentEntries, formatter } = context;
  const form = useRecordForm(createSubstanceFormSchema, () => createSubstanceFormValues(context));
  const { control } = form;
  const details = useWatch({ control, name: 'details' });
  const presets = listDosePresets(details.kind, recentEntries);
  const setDetails = (newDetails: DoseInput): void =>
    form.setValue('details', newDetails, { shouldDirty: true });
  const applyDose = (dose: Dose): void => setDetails(createDoseInput(dose, formatter));

  const isNameRequired = details.kind === 'other';
  const nameField = (
    <FormField control={control} name="details.name">
      {({ value, onChange, error }) => (
        <TextField
          label={isNameRequired ? 'Name' : 'Name (optional)'}
          placeholder={isNameRequired ? 'e.g. vitamin D' : undefined}
          value={value}
          onChangeText={onChange}
          error={error}
          testID="substance.name"
        />
      )}
    </FormField>
  );

  return (
    <EntryFormScreen form={form} entry={entry} header={<TimeHeader title="Substance" />}>
      <Card>
        <ChoiceTiles
          label="Kind"
          options={KIND_OPTIONS}
          value={details.kind}
          onChange={(kind) => applyDose(getDefaultDose(kind, recentEntries))}
          color="substance"
          minTileWidth={68}
          renderPicture={(kind, color) => <Icon name={KIND_ICONS[kind]} color={color} />}
          testID="substance.kind"
        />
      </Card>
      {presets.length > 0 && (
        <ChipRow>
          {presets.map((preset) => (
            <Chip
              key={preset.name}
              role="radio"
              label={capitalizeLabel(preset.name)}
              isSelected={normalizeLabel(preset.name) === normalizeLabel(details.name)}
              color="substance"
              onPress={() => applyDose(preset)}
              testID={`substance.preset.${preset.name}`}
            />
          ))}
        </ChipRow>
      )}
      {isNameRequired && nameField}
      <FormField control={control} name="details.amount">
        {(field) => (
          <DoseField
            {...field}
            dose={details}
            onUnitChange={(unit) => setDetails(changeDoseUnit(details, unit, formatter))}
          />
        )}
      </FormField>
      {!isNameRequired && nameField}
    </EntryFormScreen>
  );
}
