import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';
import { HUB_STORE_URL } from '../../services/healthHub/healthHub';
import { loadHealthAccess, type HealthAccess } from '../../usecases/health/healthAccess';
import { classifyFailure, syncHealthData } from '../../usecases/health/syncHealthData';
import type { Services } from '../../usecases/services';
import { useAppStateListener } from '../useAppStateListener';
import { useStoreValue } from '../useStoreValue';
import { SYNC_FAILURE_MESSAGES } from './describeSync';

const ACCESS_QUERY_KEY = ['healthAccess'];

/** Reads again on resume and after each sync, because access changes outside the app. */
export function useHealthAccess(): UseQueryResult<HealthAccess> {
  const services = useServices();
  const syncStatus = useStoreValue(services.syncRunner.lastResult)?.status;
  const query = useQuery({
    queryKey: [...ACCESS_QUERY_KEY, syncStatus],
    queryFn: () => loadHealthAccess(services),
    placeholderData: (previousAccess) => previousAccess,
    gcTime: 0,
  });
  useAppStateListener((isForeground) => {
    if (isForeground) void query.refetch();
  });
  return query;
}

/** Changes what Tessera reads, then starts a sync. A failure is shown as a toast. */
export function useAccessMutation<Input, Result>(
  changeAccess: (services: Services, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const services = useServices();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: (input) => changeAccess(services, input),
    onSuccess: () => void syncHealthData(services),
    onError: (error) =>
      showToast({ tone: 'error', message: SYNC_FAILURE_MESSAGES[classifyFailure(error)] }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: ACCESS_QUERY_KEY }),
  });
}

export function useHubLinks(): { openHubSettings: () => void; openHubStorePage: () => void } {
  const { healthHub, externalApps } = useServices();
  const showToast = useShowToast();
  const reportFailure = (appName: string) => () =>
    showToast({ tone: 'error', message: `Couldn't open ${appName} on this phone.` });
  return {
    openHubSettings: () => void healthHub.openSettings().catch(reportFailure('Health Connect')),
    openHubStorePage: () =>
      void externalApps.openUrl(HUB_STORE_URL).catch(reportFailure('Google Play')),
  };
}
