// The record shapes follow the `parseRecord` methods in the Kotlin of react-native-health-connect.
export const METADATA = {
  id: 'record-1',
  clientRecordId: null,
  clientRecordVersion: 0,
  dataOrigin: 'com.fitbit.FitbitMobile',
  lastModifiedTime: '2026-04-08T06:00:00.123Z',
  device: null,
  recordingMethod: 2,
  manufacturer: null,
  model: null,
};
const OFFSET = { id: '+02:00', totalSeconds: 7200 };
export const INSTANT = { time: '2026-04-08T04:10:00Z', zoneOffset: OFFSET, metadata: METADATA };
export const INTERVAL = {
  startTime: '2026-04-08T04:10:00Z',
  endTime: '2026-04-08T05:10:00.123456789Z',
  startZoneOffset: OFFSET,
  endZoneOffset: null,
  metadata: METADATA,
};
export const EXERCISE = {
  ...INTERVAL,
  notes: null,
  title: null,
  exerciseType: 56,
  laps: [],
  segments: [],
  exerciseRoute: { type: 'NO_DATA', route: [] },
};
export const SLEEP = { ...INTERVAL, title: null, notes: null, stages: [] };
export const GLUCOSE = {
  ...INSTANT,
  level: { inMillimolesPerLiter: 5, inMilligramsPerDeciliter: 90 },
  specimenSource: 1,
  mealType: 0,
  relationToMeal: 0,
};
