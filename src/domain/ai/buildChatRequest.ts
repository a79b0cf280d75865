import type { LocalDate } from '../dates/localDate';
import type { DailyValues } from '../metrics/dailyValues';
import type { AiRequest, SharedNote } from './aiRequest';
import type { ChatMessage } from './chatMessage';
import { buildLogSummary, fitRequestToLimit, hasCycleMetrics, type RecentLog } from './logSummary';
import {
  buildMetricTables,
  getSpannedRange,
  listRecordedDates,
  type MonthlyValues,
} from './metricTables';
import { rankMetrics } from './rankMetrics';

export const MAX_NOTE_COUNT = 30;
const MAX_NOTE_BYTES = 300;
const MAX_HISTORY_MESSAGE_COUNT = 10;
const MAX_HISTORY_MESSAGE_BYTES = 1200;

export interface FullLog extends RecentLog {
  /** The months before `recentValues`, in ascending chunks. */
  monthlyValues: MonthlyValues[];
  /** The first and last recorded date of each chunk that has one. */
  olderDateBounds: LocalDate[];
}

interface ChatContext {
  log: FullLog;
  question: string;
  namedMonthValues: readonly DailyValues[];
  /** The visible conversation, oldest first. */
  messages: readonly ChatMessage[];
  /** Null unless the user included notes. */
  notes: readonly SharedNote[] | null;
}

export interface PreparedChatRequest {
  request: AiRequest<'sendChatMessage'>;
  hasCycleData: boolean;
}

/** Measures text as it is sent: a JSON string inside a JSON string, in UTF-8. */
function countSentBytes(text: string): number {
  return new TextEncoder().encode(JSON.stringify(JSON.stringify(text))).length;
}

function truncateText(text: string, maxBytes: number): string {
  if (countSentBytes(text) <= maxBytes) return text;
  const characters = [...text].slice(0, maxBytes);
  while (countSentBytes(`${characters.join('')}…`) > maxBytes) {
    characters.length = Math.floor(characters.length * 0.95);
  }
  return `${characters.join('')}…`;
}

export function buildChatRequest(context: ChatContext): PreparedChatRequest {
  const { log, question, namedMonthValues, messages, notes } = context;
  const history = messages
    .filter((message) => message.status === 'sent' && (notes !== null || !message.hasNotes))
    .slice(-MAX_HISTORY_MESSAGE_COUNT);
  const conversation = {
    notes: (notes ?? []).map((note) => ({
      ...note,
      text: truncateText(note.text, MAX_NOTE_BYTES),
    })),
    earlierMessages: history.map(({ role, text }) => ({
      role,
      text: truncateText(text, MAX_HISTORY_MESSAGE_BYTES),
    })),
    question,
  };
  const range = getSpannedRange([...log.olderDateBounds, ...listRecordedDates(log.recentValues)]);
  const rankedIds = rankMetrics({ ...log, olderValues: log.monthlyValues, question });

  const request = fitRequestToLimit<AiRequest<'sendChatMessage'>>(rankedIds, (ids) => ({
    call: 'sendChatMessage',
    input: {
      ...buildLogSummary(log, ids),
      range,
      monthlyTables: buildMetricTables(log.monthlyValues, ids, log.units),
      namedMonthTables: buildMetricTables(namedMonthValues, ids, log.units),
      // Models answer best when the question follows the data.
      ...conversation,
    },
  }));
  const hasCycleData =
    hasCycleMetrics(request.input) ||
    history.some((message) => message.hasCycleData) ||
    conversation.notes.some((note) => note.entryType === 'cycle');
  return { request, hasCycleData };
}
