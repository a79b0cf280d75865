import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAppStateListener } from '../../hooks/useAppStateListener';
import { useInvalidateLog } from '../../hooks/useLogQuery';
import { useSetting } from '../../hooks/useSettings';
import { syncHealthData } from '../../usecases/health/syncHealthData';

/**
 * Syncs on launch, on resume and when cycle tracking changes the types to read. It also makes the
 * screens read the log again whenever any sync has changed it.
 */
export function AutomaticHealthSync(): null {
  const services = useServices();
  const invalidateLog = useInvalidateLog();
  const cycleEnabled = useSetting('cycleEnabled');
  useEffect(
    () => services.syncRunner.logRevision.subscribe(invalidateLog),
    [services, invalidateLog],
  );
  useEffect(() => void syncHealthData(services), [services, cycleEnabled]);
  useAppStateListener((isForeground) => {
    if (isForeground) void syncHealthData(services);
  });
  return null;
}
