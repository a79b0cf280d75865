import { useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useShowToast } from '../context/ToastContext';
import { syncHealthData } from '../usecases/health/syncHealthData';
import { describeSyncProblem } from './health/describeSync';

export interface HealthSync {
  /** Shows a failure as a toast and never rejects. */
  syncNow: () => Promise<void>;
  /** True while a sync that `syncNow` started runs; automatic syncs do not set it. */
  isSyncing: boolean;
}

/** A sync that the user asks for, by pull-to-refresh or "Sync now". */
export function useHealthSync(): HealthSync {
  const services = useServices();
  const showToast = useShowToast();
  const [isSyncing, setIsSyncing] = useState(false);
  const syncNow = async (): Promise<void> => {
    setIsSyncing(true);
    const message = describeSyncProblem(await syncHealthData(services));
    setIsSyncing(false);
    if (message) showToast({ tone: 'error', message });
  };
  return { syncNow, isSyncing };
}
