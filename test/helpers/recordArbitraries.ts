import fc from 'fast-check';
import { createEntry, type Entry } from '../../src/domain/entries/entry';
import type { EntryDetails } from '../../src/domain/entries/entryDetails';
import { RECORD_SOURCES } from '../../src/domain/recordSource';
import { createVitalSample, VITAL_METRICS } from '../../src/domain/vitals/vitalSample';

/** Includes the characters that delimit the lines, sections and strings of a backup. */
export const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
    fc.constantFrom('\n', '\r', '"', '\\', ',', '\n],\n', '\u2028', '\ufeff', "'"),
  ),
  maxLength: 12,
});

const instant = fc
  .date({ min: new Date('2000-01-01'), max: new Date('2026-04-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const time = fc.record({ instant, offsetMinutes: fc.integer({ min: -720, max: 840 }) });
const tags = fc.array(textArbitrary, { maxLength: 3 });
const name = textArbitrary.map((text) => `a${text}`);
const score = fc.integer({ min: 1, max: 5 });
const createDouble = (min: number, max: number) => fc.double({ min, max, noNaN: true });

const details = fc.oneof<fc.Arbitrary<EntryDetails>[]>(
  fc.record({
    type: fc.constant('meal'),
    name,
    mealType: fc.constantFrom('lunch', 'snack'),
    items: fc.array(fc.record({ name, portion: name, kcal: fc.option(createDouble(1, 900)) })),
    triggerTags: tags,
    photoFileName: fc.option(fc.uuid().map((id) => `${id}.jpg`)),
    guidance: fc.option(textArbitrary),
  }),
  fc.record({
    type: fc.constant('mood'),
    mood: score,
    energy: fc.option(score),
    stress: fc.option(score),
    factors: tags,
  }),
  fc.record({
    type: fc.constant('sleep'),
    durationMin: fc.nat(1440),
    stages: fc.array(fc.record({ stage: fc.constant('rem'), startAt: instant, endAt: instant })),
    quality: fc.option(score),
  }),
  fc.record({
    type: fc.constant('activity'),
    kind: name,
    minutes: fc.integer({ min: 1, max: 1440 }),
    intensity: fc.option(fc.constant('high')),
    steps: fc.option(fc.nat()),
  }),
  fc.record({
    type: fc.constant('gut'),
    bristol: score,
    bloating: fc.option(fc.nat(3)),
    pain: fc.option(fc.nat(3)),
  }),
  fc.record({
    type: fc.constant('substance'),
    kind: fc.constantFrom('caffeine', 'other'),
    name,
    amount: createDouble(0.001, 2000),
    unit: fc.constant('mg'),
  }),
  fc.record({
    type: fc.constant('cycle'),
    kind: fc.constantFrom('periodStart', 'symptom'),
    flow: fc.option(fc.nat(4)),
    symptoms: tags,
  }),
  fc.record({ type: fc.constant('weight'), valueKg: createDouble(20, 400) }),
);

const originFields = {
  source: fc.constantFrom(...RECORD_SOURCES),
  externalId: fc.option(fc.uuid()),
  dataOrigin: fc.option(name),
};

export const entryArbitrary: fc.Arbitrary<Entry> = fc
  .tuple(
    fc.record({
      ...originFields,
      details,
      start: time,
      end: fc.option(time),
      note: fc.option(textArbitrary),
    }),
    fc.uuid(),
    instant,
    fc.record({ isHidden: fc.boolean(), updatedAt: instant }),
  )
  .map(([draft, id, createdAt, edits]) => ({ ...createEntry(draft, id, createdAt), ...edits }));

export const vitalSampleArbitrary = fc
  .tuple(
    fc.record({
      ...originFields,
      metric: fc.constantFrom(...VITAL_METRICS),
      value: createDouble(1, 900),
      time,
    }),
    fc.uuid(),
    instant,
  )
  .map(([draft, id, now]) => {
    return createVitalSample({ ...draft, externalId: draft.externalId && id }, id, now);
  });
