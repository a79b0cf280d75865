import { findFirstRecordDate } from '../../src/db/queries/firstRecordDate';
import { addDays } from '../../src/domain/dates/localDate';
import type { Entry } from '../../src/domain/entries/entry';
import { buildPromptMessages } from '../../src/domain/ai/prompts';
import type { Settings } from '../../src/domain/settings';
import { AI_ON_SETTINGS } from './aiSettings';
import { createTestServices, type TestServices } from './createTestServices';
import { buildEntry, storeEntries } from './records';
import { flushPendingWork, pressByTestId, renderApp, typeByTestId } from './renderApp';

const CUP_COUNTS = [1, 4, 2, 5, 1, 3, 5, 2, 4, 1, 5, 2, 3, 4];

/** Returns 14 days, ending 7 April 2026, in which each cup of coffee costs 30 minutes of sleep. */
export function buildCaffeineSleepLog(): Entry[] {
  return CUP_COUNTS.flatMap((amount, index) => {
    const date = addDays('2026-03-25', index);
    const durationMin = 510 - 30 * amount + 5 * (index % 3);
    return [
      buildEntry('substance', `${date} 09:00`, { amount }),
      buildEntry('sleep', `${date} 23:00`, { durationMin }),
    ];
  });
}

export const NOTE_MARKER = 'marker-in-a-note';
const CYCLE_NOTE_MARKER = 'marker-in-a-cycle-note';

export async function openAsk(settings: Partial<Settings> = AI_ON_SETTINGS) {
  const services = await createTestServices({ settings });
  await storeEntries(services, [
    ...buildCaffeineSleepLog(),
    buildEntry('mood', '2026-04-07 12:00', { note: NOTE_MARKER }),
    buildEntry('cycle', '2026-03-29 08:00', { symptoms: ['cramps'], note: CYCLE_NOTE_MARKER }),
  ]);
  await renderApp(services, '/ask');
  return services;
}

/** Makes the next read of the whole history wait after its recent days, until the result is called. */
export function pauseHistoryRead({ database }: TestServices): () => Promise<void> {
  const { runTransaction } = database;
  let resumeRead: () => void;
  const resumption = new Promise<void>((resolve) => (resumeRead = resolve));
  jest.spyOn(database, 'runTransaction').mockImplementation(async (runTask) => {
    if (runTask === findFirstRecordDate) await resumption;
    return runTransaction(runTask);
  });
  return () => {
    resumeRead();
    return flushPendingWork();
  };
}

export async function sendQuestion(question: string) {
  await typeByTestId('ask.input', question);
  await pressByTestId('ask.send');
}

/** Returns the user message of the last request, as the real client would send it. */
export function getLastSentText({ aiClient }: TestServices): string {
  return buildPromptMessages(aiClient.calls.at(-1)!.request)[1].content as string;
}
