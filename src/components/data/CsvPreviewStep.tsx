import { useMemo, useState, type ReactNode } from 'react';
import { useFormatter } from '../../context/FormatterContext';
import { formatCount } from '../../domain/format/formatCount';
import { countImportRecords, CSV_FORMAT_NAMES } from '../../domain/import/csvImport';
import {
  BUILT_IN_MOOD_SCORES,
  countMoodLabels,
  type MoodScores,
} from '../../domain/import/moodLabels';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSetting } from '../../hooks/useSettings';
import type { CsvPreview } from '../../usecases/data/previewImport';
import { DiscardDialog } from '../forms/DiscardDialog';
import { Footnote } from '../settings/Footnote';
import { Banner, Button, DimensionIcon, Screen, StackHeader } from '../ui';
import { MoodAssignment } from './MoodAssignment';
import { PreviewSummary } from './PreviewSummary';
import { SkippedRowList } from './SkippedRowList';

interface CsvPreviewStepProps {
  preview: CsvPreview;
  fileName: string;
  onConfirm: (moodScores: MoodScores) => void;
  onChooseAnother: () => void;
}

const FORMAT_NOTES = {
  daylio: 'Activities become mood factors. Titles and scales are kept in the note.',
  drip: 'Periods start where drip started them, and pain and mood become symptoms. Sex, desire, mucus and cervix records are not imported.',
};

export function CsvPreviewStep(props: CsvPreviewStepProps): ReactNode {
  const { preview, fileName, onConfirm, onChooseAnother } = props;
  const { format, entries, labeledMoods, vitalSamples, skippedRows } = preview.newRecords;
  const formatter = useFormatter();
  const isCycleEnabled = useSetting('cycleEnabled');
  const [moodScores, setMoodScores] = useState(BUILT_IN_MOOD_SCORES);
  const discardGuard = useDiscardGuard(moodScores !== BUILT_IN_MOOD_SCORES);
  const moodLabels = useMemo(() => countMoodLabels(labeledMoods), [labeledMoods]);
  const unassignedCount = moodLabels.filter(({ key }) => !moodScores.has(key)).length;
  const hasNewRecords = countImportRecords(preview.newRecords) > 0;

  const footer = hasNewRecords ? (
    <Button
      label={
        unassignedCount > 0
          ? `${formatCount(unassignedCount, 'mood', formatter)} to rate`
          : 'Import'
      }
      isDisabled={unassignedCount > 0}
      onPress={() => onConfirm(moodScores)}
      testID="import.confirm"
    />
  ) : (
    <Button label="Choose another file" onPress={onChooseAnother} testID="import.choose" />
  );

  return (
    <Screen testID="import.preview" header={<StackHeader title="Import" />} footer={footer}>
      <PreviewSummary
        icon={<DimensionIcon dimension={format === 'daylio' ? 'mood' : 'cycle'} size={48} />}
        title={`${CSV_FORMAT_NAMES[format]} export`}
        fileName={fileName}
        range={preview.range}
        counts={{
          'New entries': entries.length + labeledMoods.length,
          Temperatures: vitalSamples.length,
          'Imported before': preview.storedRecordCount,
          Skipped: skippedRows.length,
        }}
      />
      {hasNewRecords ? (
        <Footnote>{FORMAT_NOTES[format]}</Footnote>
      ) : (
        <Banner
          icon="checkmark-circle"
          title="Nothing new to import"
          message="You have imported everything in this file before."
        />
      )}
      {entries.length > 0 && !isCycleEnabled && (
        <Banner icon="flower" color="cycle" message="Importing turns on cycle tracking." />
      )}
      <MoodAssignment
        moodLabels={moodLabels}
        scores={moodScores}
        onAssign={(key, score) => setMoodScores((scores) => new Map(scores).set(key, score))}
      />
      <SkippedRowList rows={skippedRows} />
      {hasNewRecords && (
        <Button variant="text" label="Choose another file" onPress={onChooseAnother} />
      )}
      <DiscardDialog guard={discardGuard} />
    </Screen>
  );
}
