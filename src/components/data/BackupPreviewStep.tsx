import type { ReactNode } from 'react';
import type { BackupPreview } from '../../usecases/data/previewImport';
import { Button, IconTile, ListGroup, ListRow, Screen, Section, StackHeader } from '../ui';
import { PreviewSummary } from './PreviewSummary';

interface BackupPreviewStepProps {
  preview: BackupPreview;
  fileName: string;
  onConfirm: () => void;
  onChooseAnother: () => void;
}

export function BackupPreviewStep(props: BackupPreviewStepProps): ReactNode {
  const { preview, fileName, onConfirm, onChooseAnother } = props;
  const { recordCounts } = preview.envelope;
  return (
    <Screen
      testID="import.preview"
      header={<StackHeader title="Restore" />}
      footer={<Button label="Restore this backup" onPress={onConfirm} testID="import.confirm" />}
    >
      <PreviewSummary
        icon={<IconTile icon="archive" color="accent" size={48} />}
        title={preview.range ? 'Tessera backup' : 'Tessera backup with no entries'}
        fileName={fileName}
        range={preview.range}
        counts={{
          Entries: recordCounts.entries,
          Vitals: recordCounts.vitalSamples,
          Photos: recordCounts.photos,
          Insights: recordCounts.insights,
          Messages: recordCounts.chatMessages,
        }}
      />
      <Section title="What happens">
        <ListGroup>
          <ListRow
            icon="git-merge-outline"
            title="Merged with this phone's log"
            subtitle="Nothing is removed or added twice, and the newer edit of an entry is kept. Entries deleted since the backup come back."
          />
          <ListRow
            icon="options-outline"
            title="Your preferences are restored"
            subtitle="Units, appearance, tiles and cycle tracking are set as in the backup."
          />
          <ListRow
            icon="key-outline"
            title="Permissions stay as they are"
            subtitle="AI features, Health Connect and the app lock are set up on each phone."
          />
        </ListGroup>
      </Section>
      <Button variant="text" label="Choose another file" onPress={onChooseAnother} />
    </Screen>
  );
}
