import { asc, desc, eq } from 'drizzle-orm';
import type { ChatMessage } from '../../domain/ai/chatMessage';
import type { Transaction } from '../database';
import { chatMessages } from '../schema/ai';
import { upsertRows } from '../upsertRows';

/** Returns the newest `limit` messages, oldest first, each answer after its question. */
export async function listChatMessages(
  transaction: Transaction,
  { isCycleIncluded, limit }: { isCycleIncluded: boolean; limit: number },
): Promise<ChatMessage[]> {
  const messages = await transaction
    .select()
    .from(chatMessages)
    .where(isCycleIncluded ? undefined : eq(chatMessages.hasCycleData, false))
    .orderBy(desc(chatMessages.createdAt), asc(chatMessages.role))
    .limit(limit);
  return messages.reverse();
}

export function upsertChatMessages(
  transaction: Transaction,
  messages: readonly ChatMessage[],
): Promise<void> {
  return upsertRows(transaction, chatMessages, messages);
}

/** Marks the questions that a killed process left in `sending`, so that they offer a retry. */
export async function failInterruptedChatMessages(transaction: Transaction): Promise<void> {
  await transaction
    .update(chatMessages)
    .set({ status: 'failed', errorCode: 'cancelled' })
    .where(eq(chatMessages.status, 'sending'));
}

export async function deleteChatMessages(transaction: Transaction): Promise<void> {
  await transaction.delete(chatMessages);
}
