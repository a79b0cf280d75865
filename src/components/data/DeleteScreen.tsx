import { useState, type ReactNode } from 'react';
import { useFormatter } from '../../context/FormatterContext';
import { formatCount } from '../../domain/format/formatCount';
import { capitalizeLabel } from '../../domain/text/labels';
import { useDeleteAllData } from '../../hooks/data/useDeleteAllData';
import { useExport } from '../../hooks/data/useExport';
import { useStorageSummary } from '../../hooks/data/useStorageSummary';
import { useSetting } from '../../hooks/useSettings';
import {
  AppText,
  Button,
  Card,
  Dialog,
  Icon,
  IconTile,
  ListGroup,
  ListRow,
  Screen,
  StackHeader,
  TextField,
} from '../ui';
import { ExportDialogs } from './ExportDialogs';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteScreen(): ReactNode {
  const formatter = useFormatter();
  const { entryCount, description } = useStorageSummary();
  const exportTask = useExport();
  const deletion = useDeleteAllData();
  const isDeletionPending = useSetting('isDeletionPending');
  const [typedText, setTypedText] = useState('');
  const entriesText = entryCount ? formatCount(entryCount, 'entry', formatter) : 'entries';

  return (
    <Screen
      testID="delete"
      header={<StackHeader title="Delete all data" />}
      footer={
        <Button
          variant="danger"
          label="Delete everything"
          icon="trash-outline"
          isDisabled={typedText.trim() !== CONFIRMATION_WORD}
          isLoading={deletion.isPending}
          onPress={() => deletion.mutate()}
          testID="delete.confirm"
        />
      }
    >
      <Card>
        <IconTile icon="trash" color="danger" size={48} />
        <AppText variant="heading">This can&apos;t be undone</AppText>
        <AppText color="textMuted">
          Your {entriesText}, vitals, photos, insights, chat, settings, reminder and AI key are
          erased from this phone, and Tessera starts again from the beginning.
        </AppText>
        <AppText variant="caption" color="textMuted">
          Data in Health Connect and files that you saved or sent elsewhere are not touched.
        </AppText>
      </Card>
      <ListGroup>
        <ListRow
          leading={<IconTile icon="archive" color="accent" />}
          title="Export a backup first"
          subtitle={capitalizeLabel(description)}
          trailing={<Icon name="share-outline" color="accent" />}
          isDisabled={deletion.isPending}
          onPress={() => exportTask.start('backup')}
          testID="delete.export"
        />
      </ListGroup>
      {exportTask.isCompleted && (
        <AppText variant="caption" color="textMuted" aria-live="polite">
          Check that the backup arrived before you delete. An upload can take a few minutes.
        </AppText>
      )}
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoCorrect={false}
        error={deletion.isError && !isDeletionPending ? "Couldn't start. Try again." : null}
        testID="delete.input"
      />
      <ExportDialogs task={exportTask} />
      {/* The next launch would erase anything logged now, so the only way on is to finish. */}
      <Dialog
        isVisible={deletion.isError && isDeletionPending}
        title="Deletion isn't finished"
        message="Some data couldn't be erased yet. Try again, or close Tessera: it finishes the next time you open it."
        dismissLabel="Try again"
        onDismiss={() => deletion.mutate()}
      />
    </Screen>
  );
}
