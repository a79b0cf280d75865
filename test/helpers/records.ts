import { randomUUID } from 'node:crypto';
import { listEntries, upsertEntries } from '../../src/db/queries/entries';
import { upsertVitalSamples } from '../../src/db/queries/vitalSamples';
import { addMinutes, createZonedTime } from '../../src/domain/dates/zonedTime';
import type { EntryType } from '../../src/domain/dimensions';
import {
  createEntry,
  type DetailsOf,
  type Entry,
  type EntryOf,
} from '../../src/domain/entries/entry';
import {
  createVitalSample,
  type VitalMetric,
  type VitalSample,
} from '../../src/domain/vitals/vitalSample';
import type { Services } from '../../src/usecases/services';
import { FakeClock } from './FakeClock';

const DEFAULT_DETAILS: { [Type in EntryType]: Omit<DetailsOf<Type>, 'type'> } = {
  meal: {
    name: 'Toast',
    mealType: 'breakfast',
    items: [],
    triggerTags: [],
    photoFileName: null,
    guidance: null,
  },
  mood: { mood: 3, energy: null, stress: null, factors: [] },
  sleep: { durationMin: 480, stages: [], quality: null },
  activity: { kind: 'walk', minutes: 30, intensity: null, steps: null },
  gut: { bristol: 4, bloating: null, pain: null },
  substance: { kind: 'caffeine', name: 'Coffee', amount: 1, unit: 'cup' },
  cycle: { kind: 'periodStart', flow: null, symptoms: [] },
  weight: { valueKg: 64.2 },
};

const BERLIN_CLOCK = new FakeClock();

/** Builds an entry that starts at a wall-clock time. Sleep ends `durationMin` later. */
export function buildEntry<Type extends EntryType>(
  type: Type,
  startTime: string,
  fields: Partial<EntryOf<Type>> = {},
  clock = BERLIN_CLOCK,
): EntryOf<Type> {
  const start = clock.parseTime(startTime);
  const details = { type, ...DEFAULT_DETAILS[type], ...fields } as Entry;
  const endAt = details.type === 'sleep' && addMinutes(start.instant, details.durationMin);
  const end = endAt ? createZonedTime(Date.parse(endAt), clock.getOffsetMinutes) : null;
  return createEntry({ details, start, end }, randomUUID(), start.instant) as EntryOf<Type>;
}

export function buildVitalSample(
  metric: VitalMetric,
  wallClockTime: string,
  value: number,
  fields: Partial<VitalSample> = {},
  clock = BERLIN_CLOCK,
): VitalSample {
  const time = clock.parseTime(wallClockTime);
  return { ...createVitalSample({ metric, value, time }, randomUUID(), time.instant), ...fields };
}

type Storage = Pick<Services, 'database'>;

export function storeEntries({ database }: Storage, entries: readonly Entry[]): Promise<void> {
  return database.runTransaction((transaction) => upsertEntries(transaction, entries));
}

export function storeVitalSamples({ database }: Storage, samples: readonly VitalSample[]) {
  return database.runTransaction((transaction) => upsertVitalSamples(transaction, samples));
}

export function listStoredEntries({ database }: Storage): Promise<Entry[]> {
  const range = { startDate: '0000-01-01', endDate: '9999-12-31' };
  return database.runTransaction((transaction) => listEntries(transaction, range));
}
