import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useFormatter } from '../../context/FormatterContext';
import { formatCount } from '../../domain/format/formatCount';
import { capitalizeLabel } from '../../domain/text/labels';
import { describeDataError } from '../../hooks/data/describeDataError';
import { useDeleteAllData } from '../../hooks/data/useDeleteAllData';
import { useExport } from '../../hooks/data/useExport';
import { useStorageSummary } from '../../hooks/data/useStorageSummary';
import { useSetting } from '../../hooks/useSettings';
import { useColors } from '../../theme';
import {
  AppText,
  Button,
  Card,
  Dialog,
  Icon,
  IconTile,
  ListGroup,
  ListRow,
  Row,
  Screen,
  StackHeader,
  TextField,
} from '../ui';
import { ExportDialogs } from './ExportDialogs';

const CONFIRMATION_WORD = 'DELETE';
const UNFINISHED_MESSAGE =
  "Some data couldn't be erased yet. Try again, or close Tessera: it finishes the next time you open it.";

export function DeleteScreen(): ReactNode {
  const colors = useColors();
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
        testID="delete.input"
      />
      <ExportDialogs task={exportTask} />
      <Dialog isVisible={deletion.isPending} title="Deleting your data">
        <Row gap="md">
          <ActivityIndicator color={colors.accent} aria-hidden />
          <AppText color="textMuted">This can take a moment.</AppText>
        </Row>
      </Dialog>
      {deletion.error && (
        <Dialog
          isVisible
          title={isDeletionPending ? "Deletion isn't finished" : "Couldn't delete"}
          message={describeDataError(
            deletion.error,
            isDeletionPending ? UNFINISHED_MESSAGE : 'Your log is unchanged. Try again.',
          )}
          actions={[
            { label: 'Try again', onPress: () => deletion.mutate(), testID: 'dialog.retry' },
          ]}
          // The next launch would erase anything logged now, so the dialog cannot be left.
          onDismiss={isDeletionPending ? undefined : deletion.reset}
        />
      )}
    </Screen>
  );
}
