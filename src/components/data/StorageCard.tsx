import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../context/FormatterContext';
import { formatCount } from '../../domain/format/formatCount';
import { capitalizeLabel, joinSummaryParts } from '../../domain/text/labels';
import { useStorageSummary, type StorageSummary } from '../../hooks/data/useStorageSummary';
import { AppText, Banner, Card, Icon, Row } from '../ui';

export function StorageHero({ summary }: { summary: StorageSummary }): ReactNode {
  const formatter = useFormatter();
  const { entryCount, description } = summary;
  const countText = entryCount !== null && formatCount(entryCount, 'entry', formatter);
  return (
    <Card isHero testID="settings.storage">
      <Row gap="md">
        <Icon name="shield-checkmark" color="accent" size={36} />
        <View style={styles.text}>
          <AppText variant="heading">Stored only on this phone</AppText>
          <AppText variant="caption" color="textMuted">
            {capitalizeLabel(joinSummaryParts([countText, description]))}
          </AppText>
        </View>
      </Row>
    </Card>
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
          actions={[{ label: 'Back up now', onPress: () => router.push('/settings/export') }]}
          testID="settings.backupPrompt"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
