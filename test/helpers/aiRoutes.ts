import { addDays } from '../../src/domain/dates/localDate';
import type { Entry } from '../../src/domain/entries/entry';
import { buildPromptMessages } from '../../src/domain/ai/prompts';
import type { TestServices } from './createTestServices';
import { buildEntry } from './records';
import { pressByTestId, typeByTestId } from './renderApp';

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

export async function sendQuestion(question: string) {
  await typeByTestId('ask.input', question);
  await pressByTestId('ask.send');
}

/** Returns the user message of the last request, as the real client would send it. */
export function getLastSentText({ aiClient }: TestServices): string {
  return buildPromptMessages(aiClient.calls.at(-1)!.request)[1].content as string;
}
