import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';
import { listChatMessages } from '../../db/queries/chatMessages';
import type { ChatMessage } from '../../domain/ai/chatMessage';
import { askQuestion, clearConversation } from '../../usecases/ai/askQuestion';
import type { ChatDraft } from '../../usecases/ai/loadChatRequest';
import { describeWriteError } from '../describeWriteError';
import { LOG_QUERY_KEY, useLogQuery } from '../useLogQuery';
import { useSetting } from '../useSettings';
import { useAiAction, type AiAction } from './useAiAction';
import { CHAT_REQUEST_KEY, useChatRequestQuery } from './useChatRequest';

const MESSAGES_KEY = 'chatMessages';
const PAGE_SIZE = 30;

export interface Chat {
  messagesQuery: UseQueryResult<ChatMessage[]>;
  /** Null once the whole conversation is shown. */
  showEarlierMessages: (() => void) | null;
  action: AiAction;
  /** The draft of the question that is being sent. */
  pendingDraft: ChatDraft | null;
  /** Calls onStored once the question is in the conversation, so that the draft can be cleared. */
  sendQuestion: (draft: ChatDraft, onStored: () => void) => void;
  retryQuestion: (question: ChatMessage) => void;
  clearMessages: () => void;
}

export function useChat(): Chat {
  const services = useServices();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const action = useAiAction();
  const getRequestQuery = useChatRequestQuery();
  const isCycleIncluded = useSetting('cycleEnabled');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [lastDraft, setLastDraft] = useState<ChatDraft | null>(null);
  const messagesQuery = useLogQuery<ChatMessage[]>(
    [MESSAGES_KEY, isCycleIncluded, limit],
    ({ database }) =>
      database.runTransaction((transaction) =>
        listChatMessages(transaction, { isCycleIncluded, limit }),
      ),
    {
      // Keeps the shorter page while the next loads, but never messages that must now be hidden.
      placeholderData: (messages) =>
        messages?.filter((message) => isCycleIncluded || !message.hasCycleData),
    },
  );

  // A message changes no daily value, so the other log queries stay valid.
  const reloadMessages = (): void =>
    void queryClient.invalidateQueries({ queryKey: [LOG_QUERY_KEY, MESSAGES_KEY] });
  const finishWrite = (): void => {
    void queryClient.invalidateQueries({ queryKey: CHAT_REQUEST_KEY, refetchType: 'none' });
    reloadMessages();
  };

  const submitQuestion = (draft: ChatDraft, retryId?: string, onStored?: () => void): void =>
    void action.run((sendRequest, signal) =>
      askQuestion(services, sendRequest, {
        draft,
        retryId,
        signal,
        loadRequest: () => queryClient.fetchQuery(getRequestQuery(draft)),
        onStored: () => {
          setLastDraft(draft);
          reloadMessages();
          onStored?.();
        },
      }).finally(finishWrite),
    );

  return {
    messagesQuery,
    showEarlierMessages:
      messagesQuery.data?.length === limit ? () => setLimit(limit + PAGE_SIZE) : null,
    action,
    pendingDraft: action.isRunning ? lastDraft : null,
    sendQuestion: (draft, onStored) => submitQuestion(draft, undefined, onStored),
    retryQuestion: ({ id, text, hasNotes }) => submitQuestion({ question: text, hasNotes }, id),
    clearMessages: () =>
      void clearConversation(services).then(finishWrite, (error: unknown) =>
        showToast({ tone: 'error', message: describeWriteError(error) }),
      ),
  };
}
