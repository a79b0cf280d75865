import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../context/FormatterContext';
import { DIMENSION_LABELS } from '../../domain/dimensions';
import { getEndTime, getStartTime, type Entry, type EntryOf } from '../../domain/entries/entry';
import { SLEEP_QUALITY_LABELS } from '../../domain/entries/entryLabels';
import { summarizeEntry } from '../../domain/entries/summarizeEntry';
import { formatDuration, type Formatter } from '../../domain/format/formatter';
import { getSourceAppName } from '../../domain/health/sourceApps';
import { buildDailySleep, type DailySleep } from '../../domain/sleep/dailySleep';
import { joinSummaryParts } from '../../domain/text/labels';
import { useAnnotateEntry } from '../../hooks/health/useImports';
import { useGoBack } from '../../hooks/useGoBack';
import { useToday } from '../../hooks/useToday';
import { SleepStagesCard } from '../dayDetail/SleepStagesCard';
import { ChoiceTiles } from '../forms/fields/ChoiceTiles';
import { Footnote } from '../settings/Footnote';
import {
  AppText,
  Button,
  Card,
  DimensionIcon,
  Divider,
  Icon,
  Row,
  Screen,
  Section,
  StackHeader,
} from '../ui';

const QUALITY_OPTIONS = Object.entries(SLEEP_QUALITY_LABELS).map(([score, label]) => ({
  value: Number(score),
  label: score,
  spokenLabel: `${score}, ${label}`,
}));

/** A period entry belongs to a whole day, so it has no time. */
function describeTimes(entry: Entry, { formatTime }: Formatter): string | null {
  if (entry.type === 'cycle') return null;
  const endTime = getEndTime(entry);
  return formatTime(getStartTime(entry)) + (endTime ? ` to ${formatTime(endTime)}` : '');
}

function summarizeSession(sleep: EntryOf<'sleep'>): DailySleep | undefined {
  return buildDailySleep([sleep]).get(sleep.localDate);
}

function EntryHero({ entry }: { entry: Entry }): ReactNode {
  const formatter = useFormatter();
  const dateText = formatter.formatRelativeDate(entry.localDate, useToday());
  const { title, detail } = summarizeEntry(entry, formatter);
  // Most source apps show this figure rather than the session's length.
  const asleepMinutes = entry.type === 'sleep' ? summarizeSession(entry)?.asleepMinutes : null;
  return (
    <Card isHero>
      <Row gap="lg">
        <DimensionIcon dimension={entry.type} size={56} />
        <View accessible style={styles.fill}>
          <AppText variant="value">
            {joinSummaryParts([title, entry.type === 'activity' && detail])}
          </AppText>
          {typeof asleepMinutes === 'number' && (
            <AppText variant="bodyStrong">{formatDuration(asleepMinutes)} asleep</AppText>
          )}
          <AppText color="textMuted">
            {joinSummaryParts([dateText, describeTimes(entry, formatter)])}
          </AppText>
        </View>
      </Row>
      <Divider />
      <Row>
        <Icon name="watch-outline" size={18} color="accent" />
        <AppText variant="captionStrong" style={styles.fill} testID="imported.source">
          From {getSourceAppName(entry.dataOrigin)}
        </AppText>
      </Row>
    </Card>
  );
}

function SleepDetails({ sleep }: { sleep: EntryOf<'sleep'> }): ReactNode {
  const annotateEntry = useAnnotateEntry();
  const rateSleep = (quality: number | null): void => void annotateEntry({ id: sleep.id, quality });
  const [night] = summarizeSession(sleep)?.periods ?? [];
  return (
    <>
      <Card>
        <Row isSpread isWrapping>
          <AppText variant="bodyStrong">How did you sleep?</AppText>
          <AppText color={sleep.quality === null ? 'textMuted' : 'sleep'}>
            {sleep.quality === null ? 'Not rated' : SLEEP_QUALITY_LABELS[sleep.quality]}
          </AppText>
        </Row>
        <ChoiceTiles
          label="Sleep quality"
          options={QUALITY_OPTIONS}
          value={sleep.quality}
          onChange={rateSleep}
          onClear={() => rateSleep(null)}
          color="sleep"
          minTileWidth={48}
          testID="imported.quality"
        />
      </Card>
      {night && night.stages.length > 0 && (
        <Section title="Stages">
          <SleepStagesCard night={night} />
        </Section>
      )}
    </>
  );
}

/** The screen of a Health Connect entry: its values are read-only, but it can be hidden or rated. */
export function ImportedEntryView({ entry }: { entry: Entry }): ReactNode {
  const goBack = useGoBack();
  const annotateEntry = useAnnotateEntry();
  const toggleHidden = async (): Promise<void> => {
    const isHidden = !entry.isHidden;
    if ((await annotateEntry({ id: entry.id, isHidden })) && isHidden) goBack();
  };
  return (
    <Screen
      header={<StackHeader title={DIMENSION_LABELS[entry.type].singular} />}
      footer={
        <Button
          variant="secondary"
          icon={entry.isHidden ? 'eye-outline' : 'eye-off-outline'}
          label={entry.isHidden ? 'Show in my log' : 'Hide from my log'}
          onPress={() => void toggleHidden()}
          testID="imported.hide"
        />
      }
      testID="imported.screen"
    >
      <EntryHero entry={entry} />
      {entry.type === 'sleep' && <SleepDetails sleep={entry} />}
      <Footnote>
        To correct this entry, change it in the app that recorded it. Hidden entries count in no
        total, and are listed in Settings, under Health Connect.
      </Footnote>
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
