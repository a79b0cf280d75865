import { useState, type ReactNode } from 'react';
import { addDays } from '../../domain/dates/localDate';
import { useAccessMutation, useHubLinks } from '../../hooks/health/useHealthAccess';
import { useToday } from '../../hooks/useToday';
import { requestOlderHistory } from '../../usecases/health/requestOlderHistory';
import { ChoiceTiles } from '../forms/fields/ChoiceTiles';
import { Dialog, ListRow } from '../ui';

/** Each value is a number of days. */
const RANGE_OPTIONS = [
  { value: 92, label: '3 months' },
  { value: 366, label: '1 year' },
  { value: 3653, label: '10 years' },
];
const DEFAULT_DAY_COUNT = 366;

/** onStart runs when the import begins, so that the screen can show its progress. */
export function OlderHistoryRow({ onStart }: { onStart: () => void }): ReactNode {
  const today = useToday();
  const { openHubSettings } = useHubLinks();
  const { mutate, isPending } = useAccessMutation(requestOlderHistory);
  const [openDialog, setOpenDialog] = useState<'range' | 'nothingOlder' | null>(null);
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const closeDialog = (): void => setOpenDialog(null);

  const requestHistory = (): void =>
    mutate(addDays(today, -dayCount), {
      onSuccess: (hasOlderRecords) => {
        setOpenDialog(hasOlderRecords ? null : 'nothingOlder');
        if (hasOlderRecords) onStart();
      },
      onError: closeDialog,
    });
  const openSettingsAndClose = (): void => {
    closeDialog();
    openHubSettings();
  };

  return (
    <>
      <ListRow
        icon="time-outline"
        title="Import older history"
        subtitle="Go back further than 30 days"
        onPress={() => setOpenDialog('range')}
        testID="health.history"
      />
      <Dialog
        isVisible={openDialog === 'range'}
        title="How far back?"
        message="Health Connect will ask for access to past data. You can use Tessera while it imports."
        actions={[
          {
            label: 'Import',
            isLoading: isPending,
            onPress: requestHistory,
            testID: 'health.history.import',
          },
        ]}
        onDismiss={closeDialog}
      >
        <ChoiceTiles
          label="How far back"
          options={RANGE_OPTIONS}
          value={dayCount}
          onChange={setDayCount}
          color="accent"
          minTileWidth={72}
          testID="health.history.days"
        />
      </Dialog>
      <Dialog
        isVisible={openDialog === 'nothingOlder'}
        title="Nothing older was shared"
        message="Either there is no older data, or access to it is off. In Health Connect, open Tessera's permissions and turn on “Access past data”."
        actions={[{ label: 'Open Health Connect', onPress: openSettingsAndClose }]}
        dismissLabel="Close"
        onDismiss={closeDialog}
      />
    </>
  );
}
