import { sum } from 'simple-statistics';
import { ExerciseSegmentType, type RecordResult } from 'react-native-health-connect';
import { getElapsedMinutes, type Instant } from '../../domain/dates/zonedTime';
import type { SleepStage } from '../../domain/entries/entryDetails';
import type { HealthType } from '../../domain/health/healthTypes';
import type { HubRecord, HubRecordDetails, HubTime } from '../../domain/health/hubRecord';
import { getActivityKind } from './activityKinds';

export const NATIVE_RECORD_TYPES = {
  sleep: 'SleepSession',
  steps: 'Steps',
  exercise: 'ExerciseSession',
  weight: 'Weight',
  period: 'MenstruationPeriod',
  hrv: 'HeartRateVariabilityRmssd',
  rhr: 'RestingHeartRate',
  spo2: 'OxygenSaturation',
  bodyTemp: 'BodyTemperature',
  hydration: 'Hydration',
  glucose: 'BloodGlucose',
} as const satisfies Record<HealthType, string>;

export type NativeRecord<Type extends HealthType> = RecordResult<
  (typeof NATIVE_RECORD_TYPES)[Type]
>;

type NativeOffset = { totalSeconds: number } | null;

/** What the Kotlin side sends. The library's types omit most offsets and give periods a `time`. */
type NativeEnvelope = { metadata: { id: string; dataOrigin: string } } & (
  | { time: string; zoneOffset: NativeOffset }
  | {
      startTime: string;
      endTime: string;
      startZoneOffset: NativeOffset;
      endZoneOffset: NativeOffset;
    }
);

/** 1 is awake, 3 out of bed and 7 awake in bed. 0 (unknown) and 2 (sleeping) become `asleep`. */
const STAGES_BY_CODE: Readonly<Record<number, SleepStage>> = {
  1: 'awake',
  3: 'awake',
  4: 'light',
  5: 'deep',
  6: 'rem',
  7: 'awake',
};

/** Java prints 0, 3, 6 or 9 fractional digits; an `Instant` has exactly 3. */
function normalizeInstant(time: string): Instant {
  return new Date(time).toISOString();
}

function convertTime(time: string, offset: NativeOffset): HubTime {
  return {
    instant: normalizeInstant(time),
    offsetMinutes: offset && Math.round(offset.totalSeconds / 60),
  };
}

const DETAIL_CONVERTERS: {
  [Type in HealthType]: (record: NativeRecord<Type>) => HubRecordDetails;
} = {
  sleep: ({ stages = [] }) => ({
    type: 'sleep',
    stages: stages.map(({ stage, startTime, endTime }) => ({
      stage: STAGES_BY_CODE[stage] ?? 'asleep',
      startAt: normalizeInstant(startTime),
      endAt: normalizeInstant(endTime),
    })),
  }),
  exercise: ({ exerciseType, segments = [] }) => ({
    type: 'exercise',
    kind: getActivityKind(exerciseType),
    pausedMinutes: sum(
      segments
        .filter(({ segmentType }) => segmentType === ExerciseSegmentType.PAUSE)
        .map(({ startTime, endTime }) => getElapsedMinutes(startTime, endTime)),
    ),
  }),
  period: () => ({ type: 'period' }),
  steps: ({ count }) => ({ type: 'steps', value: count }),
  weight: ({ weight }) => ({ type: 'weight', value: weight.inKilograms }),
  hrv: ({ heartRateVariabilityMillis }) => ({ type: 'hrv', value: heartRateVariabilityMillis }),
  rhr: ({ beatsPerMinute }) => ({ type: 'rhr', value: beatsPerMinute }),
  spo2: ({ percentage }) => ({ type: 'spo2', value: percentage }),
  bodyTemp: ({ temperature }) => ({ type: 'bodyTemp', value: temperature.inCelsius }),
  hydration: ({ volume }) => ({ type: 'hydration', value: volume.inMilliliters }),
  glucose: ({ level }) => ({ type: 'glucose', value: level.inMilligramsPerDeciliter }),
};

export function convertNativeRecord<Type extends HealthType>(
  type: Type,
  record: NativeRecord<Type>,
): HubRecord {
  const envelope = record as unknown as NativeEnvelope;
  const start =
    'time' in envelope
      ? convertTime(envelope.time, envelope.zoneOffset)
      : convertTime(envelope.startTime, envelope.startZoneOffset);
  const end = 'time' in envelope ? start : convertTime(envelope.endTime, envelope.endZoneOffset);
  const { id, dataOrigin } = envelope.metadata;
  return { id, dataOrigin, start, end, ...DETAIL_CONVERTERS[type](record) };
}
