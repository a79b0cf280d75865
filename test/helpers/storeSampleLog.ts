import { chatMessages, insights, mutedTopics } from '../../src/db/schema/ai';
import { cycleReviews } from '../../src/db/schema/cycleReviews';
import { upsertRows } from '../../src/db/upsertRows';
import type { ChatMessage } from '../../src/domain/ai/chatMessage';
import type { Insight } from '../../src/domain/ai/insight';
import type { CycleReview } from '../../src/domain/cycle/cycleReview';
import type { TestServices } from './createTestServices';
import { buildEntry, buildVitalSample, storeEntries, storeVitalSamples } from './records';

export const SAMPLE_PHOTO = { fileName: 'lunch.jpg', base64: '/9j/4AAQSkZJRv/Z' };

const updatedAt = '2026-04-07T10:00:00.000Z';
const HUB_FIELDS = { source: 'import', dataOrigin: 'com.example.watch' } as const;

export const SAMPLE_ENTRIES = [
  buildEntry('cycle', '2026-03-01 08:00', { id: 'cycle', flow: 3, symptoms: ['cramps'] }),
  buildEntry('sleep', '2026-04-05 23:10', {
    ...HUB_FIELDS,
    id: 'hub:night',
    externalId: 'night',
    quality: 4,
    stages: [
      { stage: 'deep', startAt: '2026-04-05T22:00:00.000Z', endAt: '2026-04-05T23:00:00.000Z' },
    ],
  }),
  buildEntry('weight', '2026-04-06 07:30', { id: 'weight' }),
  buildEntry('substance', '2026-04-06 08:00', { id: 'substance' }),
  buildEntry('mood', '2026-04-06 09:00', {
    id: 'mood',
    energy: 2,
    factors: ['work', 'café'],
    note: 'Two lines,\n"quoted"',
  }),
  buildEntry('meal', '2026-04-06 12:30', {
    id: 'meal',
    items: [{ name: 'Rye bread', portion: '2 slices', kcal: 160 }],
    triggerTags: ['gluten'],
    photoFileName: SAMPLE_PHOTO.fileName,
    guidance: 'Rye is high in fructans.',
  }),
  buildEntry('gut', '2026-04-06 15:00', { id: 'gut', bloating: 1 }),
  buildEntry('activity', '2026-04-07 18:00', { id: 'activity', intensity: 'low', steps: 3200 }),
];

export const SAMPLE_VITALS = [
  buildVitalSample('hrv', '2026-04-06 06:10', 52.5, {
    ...HUB_FIELDS,
    id: 'hub:hrv',
    externalId: 'hrv',
  }),
  buildVitalSample('hydration', '2026-04-06 10:00', 250, { id: 'water' }),
];

export const SAMPLE_INSIGHT: Insight = {
  id: '["caffeineMg","sleepMinutes"]',
  title: 'Shorter nights follow more coffee',
  body: 'You could try a week without coffee after lunch.',
  metrics: ['caffeineMg', 'sleepMinutes'],
  rangeStart: '2026-03-01',
  rangeEnd: '2026-04-07',
  evidenceGrade: 'preliminary',
  evidenceDayCount: 31,
  rating: 1,
  hasCycleData: false,
  createdDate: '2026-04-07',
  createdAt: updatedAt,
  updatedAt,
};

export const SAMPLE_MESSAGE: ChatMessage = {
  id: 'question',
  role: 'user',
  text: 'What helps my sleep?',
  status: 'sent',
  errorCode: null,
  refusal: null,
  rangeStart: null,
  rangeEnd: null,
  hasCycleData: false,
  hasNotes: false,
  createdAt: updatedAt,
  updatedAt,
};

const SAMPLE_REVIEW: CycleReview = {
  startDate: '2026-01-05',
  lengthDays: 55,
  decision: 'missedPeriod',
  updatedAt,
};

/** Stores a kept photo and at least one row in every table that a backup contains. */
export async function storeSampleLog(services: TestServices): Promise<void> {
  await services.fileStore.writeBase64('photos', SAMPLE_PHOTO.fileName, SAMPLE_PHOTO.base64);
  await storeEntries(services, SAMPLE_ENTRIES);
  await storeVitalSamples(services, SAMPLE_VITALS);
  await services.database.runTransaction(async (transaction) => {
    const mutedTopic = { id: '["mood","steps"]', metrics: ['mood', 'steps'], updatedAt };
    await upsertRows(transaction, cycleReviews, [SAMPLE_REVIEW]);
    await upsertRows(transaction, insights, [SAMPLE_INSIGHT]);
    await upsertRows(transaction, mutedTopics, [mutedTopic]);
    await upsertRows(transaction, chatMessages, [SAMPLE_MESSAGE]);
  });
}
