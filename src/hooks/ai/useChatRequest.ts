import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useFormatter } from '../../context/FormatterContext';
import { useServices } from '../../context/ServicesContext';
import type { PreparedChatRequest } from '../../domain/ai/buildChatRequest';
import { loadFullLog } from '../../usecases/ai/loadAiLog';
import { loadChatRequest, type ChatDraft } from '../../usecases/ai/loadChatRequest';
import { LOG_QUERY_KEY, useLogQuery } from '../useLogQuery';
import { useSetting } from '../useSettings';
import { useToday } from '../useToday';

export const CHAT_REQUEST_KEY = [LOG_QUERY_KEY, 'chatRequest'];

interface ChatRequestQuery {
  queryKey: unknown[];
  queryFn: () => Promise<PreparedChatRequest>;
}

/**
 * "See what is sent" and sending share this query, so both get the same cached object. The
 * summary of the whole log is cached apart from it, so a follow-up question does not read it again.
 */
export function useChatRequestQuery(): (draft: ChatDraft) => ChatRequestQuery {
  const services = useServices();
  const queryClient = useQueryClient();
  // A read that overlaps a write is cached as fresh, so both keys change with every write.
  const { data: logVersion } = useLogQuery(['logVersion'], async ({ generateId }) => generateId());
  const scope = {
    today: useToday(),
    units: useFormatter().units,
    isCycleIncluded: useSetting('cycleEnabled'),
  };
  return (draft) => ({
    queryKey: [...CHAT_REQUEST_KEY, logVersion, scope, draft],
    queryFn: async () => {
      const log = await queryClient.fetchQuery({
        queryKey: [LOG_QUERY_KEY, 'fullLog', logVersion, scope],
        queryFn: () => loadFullLog(services, scope),
      });
      return loadChatRequest(services, log, draft);
    },
  });
}

export function useChatRequest(draft: ChatDraft): UseQueryResult<PreparedChatRequest> {
  return useQuery(useChatRequestQuery()(draft));
}
