// Prints what importing a Daylio or drip export would add: npm run -s import:preview -- FILE
import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { formatIsoTime, getMinuteOfDay, type ZonedTime } from '../src/domain/dates/zonedTime';
import { filterEntriesByType, getStartTime } from '../src/domain/entries/entry';
import { runAllSteps, type CsvImport } from '../src/domain/import/csvImport';
import {
  BUILT_IN_MOOD_SCORES,
  countMoodLabels,
  findMoodScore,
} from '../src/domain/import/moodLabels';
import { assertCsvSize, parseCsvImport } from '../src/domain/import/parseCsvImport';
import { getSampleTime } from '../src/domain/vitals/vitalSample';
import { deviceClock } from '../src/services/clock';

function formatLocalTime(time: ZonedTime): string {
  return formatIsoTime(getMinuteOfDay(time));
}

function buildPreview(csvImport: CsvImport): object {
  const { format, labeledMoods, entries, vitalSamples, skippedRows } = csvImport;
  const moods = labeledMoods.map((entry) => ({
    type: entry.type,
    localDate: entry.localDate,
    localTime: formatLocalTime(getStartTime(entry)),
    mood: findMoodScore(entry.moodLabel, BUILT_IN_MOOD_SCORES),
    moodLabel: entry.moodLabel,
    factors: entry.factors,
    note: entry.note,
  }));
  const cycleEvents = filterEntriesByType(entries, 'cycle').map((entry) => ({
    type: entry.type,
    localDate: entry.localDate,
    localTime: formatLocalTime(getStartTime(entry)),
    kind: entry.kind,
    flow: entry.flow,
    symptoms: entry.symptoms,
    note: entry.note,
  }));
  const vitals = vitalSamples.map((sample) => ({
    type: 'vital',
    localDate: sample.localDate,
    localTime: formatLocalTime(getSampleTime(sample)),
    metric: sample.metric,
    value: sample.value,
    unit: sample.unit,
  }));
  const unknownMoodLabels = countMoodLabels(labeledMoods)
    .filter(({ key }) => !BUILT_IN_MOOD_SCORES.has(key))
    .map(({ label }) => label);
  return { format, entries: [...moods, ...cycleEvents, ...vitals], unknownMoodLabels, skippedRows };
}

function printPreview(fileArgument: string | undefined): void {
  if (!fileArgument) throw new Error('Usage: npm run -s import:preview -- FILE');
  // npm runs scripts in the project root; INIT_CWD is the caller's directory.
  const filePath = resolve(process.env.INIT_CWD ?? '.', fileArgument);
  assertCsvSize(statSync(filePath).size);
  const clock = { now: deviceClock.getNow(), getOffsetMinutes: deviceClock.getOffsetMinutes };
  const csvImport = runAllSteps(parseCsvImport(readFileSync(filePath), clock));
  console.log(JSON.stringify(buildPreview(csvImport), null, 2));
}

try {
  printPreview(process.argv[2]);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
