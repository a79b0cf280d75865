import { useRouter } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { ListGroup, ListRow } from '../ui';

/** The "Your data" group of Settings. Children are further rows, shown before Delete. */
export function DataRows({ children }: PropsWithChildren): ReactNode {
  const router = useRouter();
  return (
    <ListGroup>
      <ListRow
        icon="share-outline"
        title="Export"
        subtitle="A full backup, or CSV for spreadsheets"
        onPress={() => router.push('/settings/export')}
        testID="settings.export"
      />
      <ListRow
        icon="download-outline"
        title="Restore or import"
        subtitle="A backup, or a Daylio or drip export"
        onPress={() => router.push('/settings/import')}
        testID="settings.import"
      />
      {children}
      <ListRow
        icon="trash-outline"
        title="Delete all data"
        isDanger
        onPress={() => router.push('/settings/delete')}
        testID="settings.delete"
      />
    </ListGroup>
  );
}
