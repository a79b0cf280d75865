import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormatter } from '../../context/FormatterContext';
import { formatCount } from '../../domain/format/formatCount';
import { capitalizeLabel, joinSummaryParts } from '../../domain/text/labels';
import { useStorageSummary, type StorageSummary } from '../../hooks/data/useStorageSummary';
import { IconHero } from '../settings/IconHero';
import { Banner } from '../ui';

export function StorageHero({ summary }: { summary: StorageSummary }): ReactNode {
  const formatter = useFormatter();
  const { entryCount, description } = summary;
  const countText = entryCount !== null && formatCount(entryCount, 'entry', formatter);
  return (
    <IconHero
      icon="shield-checkmark"
      title="Stored only on this phone"
      caption={capitalizeLabel(joinSummaryParts([countText, description]))}
      testID="settings.storage"
    />
  );
}

/** The top of Settings: what is stored, and a prompt when the last backup is old. */
export function StorageCard(): ReactNode {
  const router = useRouter();
  const summary = useStorageSummary();
  return (
    <>
      <StorageHero summary={summary} />
      {summary.isOverdue && (
        <Banner
          icon="time-outline"
          color="mood"
          title="Time for a backup"
          message="If this phone is lost or replaced, a backup is the only way to get your log back."
          actions={[{ label: 'Back up now', onPress: () => router.navigate('/settings/export') }]}
          testID="settings.backupPrompt"
        />
      )}
    </>
  );
}
