import { getEndTime, getStartTime, type Entry } from '../../src/domain/entries/entry';
import { addMinutes } from '../../src/domain/dates/zonedTime';
import type { HubRecord } from '../../src/domain/health/hubRecord';
import { getSampleTime, type VitalSample } from '../../src/domain/vitals/vitalSample';
import { DEMO_DATA_ORIGIN } from './generateDayEntries';
import { generateLog, type LogOptions } from './generateLog';

const MINUTES_PER_STEP_RECORD = 1439;

function convertEntry(entry: Entry): HubRecord[] {
  if (entry.type !== 'sleep' || entry.source !== 'import') return [];
  const start = getStartTime(entry);
  const end = getEndTime(entry) ?? start;
  const id = `wearable-${entry.id}`;
  return [{ id, dataOrigin: DEMO_DATA_ORIGIN, start, end, type: 'sleep', stages: entry.stages }];
}

function convertSample(sample: VitalSample): HubRecord {
  const start = getSampleTime(sample);
  const minuteCount = sample.metric === 'steps' ? MINUTES_PER_STEP_RECORD : 0;
  return {
    id: `wearable-${sample.metric}-${sample.id}`,
    dataOrigin: DEMO_DATA_ORIGIN,
    start,
    end: { ...start, instant: addMinutes(start.instant, minuteCount) },
    type: sample.metric,
    value: sample.value,
  };
}

/** Returns what a wearable would have written to Health Connect during a generated log. */
export function generateHubRecords(options: LogOptions): HubRecord[] {
  return [...generateLog(options)].flatMap(({ entries, vitalSamples }) => [
    ...entries.flatMap(convertEntry),
    ...vitalSamples.map(convertSample),
  ]);
}
