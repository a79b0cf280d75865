import type { ReactNode } from 'react';
import { useExport } from '../../hooks/data/useExport';
import { useStorageSummary } from '../../hooks/data/useStorageSummary';
import { useSetting } from '../../hooks/useSettings';
import { Footnote } from '../settings/Footnote';
import { Button, Icon, IconTile, ListGroup, ListRow, Screen, Section, StackHeader } from '../ui';
import { ExportDialogs } from './ExportDialogs';
import { StorageHero } from './StorageCard';

export function ExportScreen(): ReactNode {
  const exportTask = useExport();
  const summary = useStorageSummary();
  const isCycleEnabled = useSetting('cycleEnabled');
  const shareIcon = <Icon name="share-outline" color="accent" />;
  return (
    <Screen
      testID="export"
      header={<StackHeader title="Export" />}
      footer={
        <Button
          label="Export backup"
          icon="share-outline"
          onPress={() => exportTask.start('backup')}
          testID="export.backup"
        />
      }
    >
      <StorageHero summary={summary} />
      <Section title="Backup">
        <ListGroup>
          <ListRow
            leading={<IconTile icon="archive" color="accent" />}
            title="Everything, in one JSON file"
            subtitle="Entries, vitals, photos, insights, chat and preferences. Restore it here or on a new phone. Your AI key is never included."
          />
          <ListRow
            leading={<IconTile icon="lock-open" color="mood" />}
            title="Keep it somewhere private"
            subtitle="Exports aren't encrypted, so anyone who has the file can read it."
          />
        </ListGroup>
      </Section>
      <Section title="For spreadsheets">
        <ListGroup>
          <ListRow
            leading={<IconTile icon="list" color="activity" />}
            title="Entries"
            subtitle="CSV with one row per entry, and your notes"
            trailing={shareIcon}
            onPress={() => exportTask.start('entries')}
            testID="export.entries"
          />
          <ListRow
            leading={<IconTile icon="grid" color="sleep" />}
            title="Daily values"
            subtitle="CSV with one row per day and one column per metric"
            trailing={shareIcon}
            onPress={() => exportTask.start('dailyValues')}
            testID="export.dailyValues"
          />
        </ListGroup>
        <Footnote>
          CSV files use metric units, leave out hidden entries
          {isCycleEnabled ? '' : ' and cycle data'}, and can&apos;t be restored.
        </Footnote>
      </Section>
      <ExportDialogs task={exportTask} />
    </Screen>
  );
}
