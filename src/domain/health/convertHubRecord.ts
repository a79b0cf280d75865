import {
  getElapsedMinutes,
  getLocalDate,
  isInFuture,
  type GetOffsetMinutes,
  type ZonedTime,
} from '../dates/zonedTime';
import { createEntry, type Entry } from '../entries/entry';
import { entryDetailsSchema, type EntryDetails } from '../entries/entryDetails';
import { createVitalSample, isPlausibleVitalValue } from '../vitals/vitalSample';
import { getLastTime, resolveHubTime, type HubRecord } from './hubRecord';
import { getCopyId, getPeriodEndId, type ImportedCopy } from './importedCopy';

/** Returns the copies that represent the record: none if it is implausible, two for a period. */
export function convertHubRecord(
  record: HubRecord,
  now: ZonedTime,
  getOffsetMinutes: GetOffsetMinutes,
): ImportedCopy[] {
  if (isInFuture(record.start.instant, now.instant)) return [];
  const start = resolveHubTime(record.start, getOffsetMinutes);
  const origin = {
    source: 'import',
    externalId: record.id,
    dataOrigin: record.dataOrigin,
  } as const;

  const createEntries = (
    details: EntryDetails,
    times: { start: ZonedTime; end?: ZonedTime },
    externalId = record.id,
  ): Entry[] => {
    if (!entryDetailsSchema.safeParse(details).success) return [];
    const draft = { ...origin, ...times, details, externalId };
    return [createEntry(draft, getCopyId(externalId), now.instant)];
  };
  const createSession = (getDetails: (elapsedMinutes: number) => EntryDetails): Entry[] => {
    const end = resolveHubTime(record.end, getOffsetMinutes);
    const elapsedMinutes = getElapsedMinutes(start.instant, end.instant);
    if (elapsedMinutes <= 0 || isInFuture(end.instant, now.instant)) return [];
    return createEntries(getDetails(elapsedMinutes), { start, end });
  };

  switch (record.type) {
    case 'sleep':
      return createSession((elapsedMinutes) => ({
        type: 'sleep',
        durationMin: Math.round(elapsedMinutes),
        stages: record.stages,
        quality: null,
      }));
    case 'exercise':
      return createSession((elapsedMinutes) => ({
        type: 'activity',
        kind: record.kind,
        minutes: Math.round(elapsedMinutes - record.pausedMinutes),
        intensity: null,
        steps: null,
      }));
    case 'weight':
      return createEntries({ type: 'weight', valueKg: record.value }, { start });
    case 'period': {
      const event = { type: 'cycle' as const, flow: null, symptoms: [] };
      const startEntries = createEntries({ ...event, kind: 'periodStart' }, { start });
      const lastTime = getLastTime(record, getOffsetMinutes);
      // An end after today is the source app's prediction.
      if (getLocalDate(lastTime) > getLocalDate(now)) return startEntries;
      const endId = getPeriodEndId(record.id);
      return [
        ...startEntries,
        ...createEntries({ ...event, kind: 'periodEnd' }, { start: lastTime }, endId),
      ];
    }
    default: {
      if (!isPlausibleVitalValue(record.type, record.value)) return [];
      const draft = { ...origin, metric: record.type, value: record.value, time: start };
      return [createVitalSample(draft, getCopyId(record.id), now.instant)];
    }
  }
}
