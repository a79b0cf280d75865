import { listChatMessages } from '../../db/queries/chatMessages';
import { listSharedNotes } from '../../db/queries/sharedNotes';
import {
  buildChatRequest,
  MAX_NOTE_COUNT,
  type FullLog,
  type PreparedChatRequest,
} from '../../domain/ai/buildChatRequest';
import { findNamedMonths } from '../../domain/ai/findNamedMonths';
import { RECENT_DAY_COUNT } from '../../domain/ai/logSummary';
import { addDays } from '../../domain/dates/localDate';
import { loadDailyValues } from '../loadDailyValues';
import type { Services } from '../services';

/** Enough to find ten messages to resend among failed ones and those built from notes. */
const HISTORY_SEARCH_LIMIT = 100;

export interface ChatDraft {
  question: string;
  /** True while the "Including your notes" chip is shown. */
  hasNotes: boolean;
}

export async function loadChatRequest(
  services: Pick<Services, 'database' | 'settingsStore'>,
  log: FullLog,
  { question, hasNotes }: ChatDraft,
): Promise<PreparedChatRequest> {
  const { isCycleIncluded } = log;
  const namedMonths = findNamedMonths(question, log.today);
  const lastOlderDate = addDays(log.today, -RECENT_DAY_COUNT);
  const namedMonthValues = await Promise.all(
    namedMonths
      .filter(({ startDate }) => startDate <= lastOlderDate)
      .map(({ startDate, endDate }) =>
        loadDailyValues(services, {
          startDate,
          endDate: endDate < lastOlderDate ? endDate : lastOlderDate,
        }),
      ),
  );
  const { messages, notes } = await services.database.runTransaction(async (transaction) => ({
    messages: await listChatMessages(transaction, { isCycleIncluded, limit: HISTORY_SEARCH_LIMIT }),
    notes: hasNotes
      ? await listSharedNotes(transaction, {
          ranges: namedMonths,
          isCycleIncluded,
          limit: MAX_NOTE_COUNT,
        })
      : null,
  }));
  return buildChatRequest({ log, question, namedMonthValues, messages, notes });
}
