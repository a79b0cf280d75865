import {
  deleteChatMessages,
  listChatMessages,
  upsertChatMessages,
} from '../../db/queries/chatMessages';
import { AiError, describeAiError } from '../../domain/ai/aiError';
import type { PreparedChatRequest } from '../../domain/ai/buildChatRequest';
import type { ChatMessage } from '../../domain/ai/chatMessage';
import type { Services } from '../services';
import type { ChatDraft } from './loadChatRequest';
import type { SendAiRequest } from './runAiJob';

type AskServices = Pick<Services, 'database' | 'clock' | 'generateId' | 'settingsStore'>;

interface AskOptions {
  draft: ChatDraft;
  /** The failed question to send again. It moves to the end of the conversation. */
  retryId?: string;
  loadRequest: (draft: ChatDraft) => Promise<PreparedChatRequest>;
  /** Called once the question is stored as `sending`. */
  onStored: () => void;
  signal: AbortSignal;
}

/** Reading a long history takes seconds, and Stop must not wait for it. */
function loadRequestUnlessAborted({
  draft,
  loadRequest,
  signal,
}: AskOptions): Promise<PreparedChatRequest> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) return reject(new AiError('cancelled'));
    signal.addEventListener('abort', () => reject(new AiError('cancelled')));
    loadRequest(draft).then(resolve, reject);
  });
}

function storeQuestion(
  services: AskServices,
  { draft, retryId }: AskOptions,
): Promise<ChatMessage> {
  const { database, clock, generateId, settingsStore } = services;
  const now = clock.getNow().instant;
  return database.runTransaction(async (transaction) => {
    const [lastMessage] = await listChatMessages(transaction, { isCycleIncluded: true, limit: 1 });
    // The order of the conversation must survive a clock that was set back.
    const earliestMs = lastMessage ? Date.parse(lastMessage.createdAt) + 1 : 0;
    const question: ChatMessage = {
      id: retryId ?? generateId(),
      role: 'user',
      text: draft.question,
      status: 'sending',
      errorCode: null,
      refusal: null,
      rangeStart: null,
      rangeEnd: null,
      hasCycleData: settingsStore.getValue().cycleEnabled,
      hasNotes: draft.hasNotes,
      createdAt: new Date(Math.max(Date.parse(now), earliestMs)).toISOString(),
      updatedAt: now,
    };
    await upsertChatMessages(transaction, [question]);
    return question;
  });
}

/**
 * Stores the question before anything is sent, then its answer or the reason that it failed.
 * Rejects only if one of those writes fails.
 */
export async function askQuestion(
  services: AskServices,
  sendRequest: SendAiRequest,
  options: AskOptions,
): Promise<void> {
  const { database, clock, generateId } = services;
  const question = await storeQuestion(services, options);
  options.onStored();
  const storeMessages = (messages: ChatMessage[]): Promise<void> => {
    const updatedAt = clock.getNow().instant;
    const rows = messages.map((message) => ({ ...message, updatedAt }));
    return database.runTransaction((transaction) => upsertChatMessages(transaction, rows));
  };

  try {
    const { request, hasCycleData } = await loadRequestUnlessAborted(options);
    const { answer } = await sendRequest(request);
    const sentQuestion: ChatMessage = { ...question, status: 'sent', hasCycleData };
    await storeMessages([
      sentQuestion,
      {
        ...sentQuestion,
        id: generateId(),
        role: 'assistant',
        text: answer,
        rangeStart: request.input.range?.startDate ?? null,
        rangeEnd: request.input.range?.endDate ?? null,
      },
    ]);
  } catch (error) {
    const errorCode = describeAiError(error).code;
    const refusal = error instanceof AiError ? error.refusal : null;
    await storeMessages([{ ...question, status: 'failed', errorCode, refusal }]);
  }
}

/** Cancels a pending question first, so that its result is not written afterwards. */
export function clearConversation({
  database,
  jobRunner,
}: Pick<Services, 'database' | 'jobRunner'>): Promise<void> {
  return jobRunner.runWithJobsSuspended(['ai'], () => database.runTransaction(deleteChatMessages));
}
