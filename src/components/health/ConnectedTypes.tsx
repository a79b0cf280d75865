import { useState, type ReactNode } from 'react';
import { useFormatter } from '../../context/FormatterContext';
import { describeTypeSummary } from '../../domain/health/describeImports';
import { HEALTH_TYPE_LABELS, type HealthType } from '../../domain/health/healthTypes';
import { useAccessMutation, useHubLinks } from '../../hooks/health/useHealthAccess';
import { useTypeSummaries } from '../../hooks/health/useImports';
import { useEnabledTypes, useSyncStatus } from '../../hooks/health/useSyncStatus';
import { useSetting } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import { disableHealthTypes, enableHealthTypes } from '../../usecases/health/healthAccess';
import { Dialog } from '../ui';
import { HealthTypeToggles } from './HealthTypeToggles';

/** One switch per type, with its source app and latest record. A change applies at once. */
export function ConnectedTypes({ activeTypes }: { activeTypes: HealthType[] }): ReactNode {
  const formatter = useFormatter();
  const today = useToday();
  const enabledTypes = useEnabledTypes();
  const { progress, lastResult } = useSyncStatus();
  const isFirstSync = useSetting('lastSyncAt') === null;
  const { data: summaries } = useTypeSummaries();
  const { openHubSettings } = useHubLinks();
  const enableMutation = useAccessMutation(enableHealthTypes);
  const disableMutation = useAccessMutation(disableHealthTypes);
  const [refusedType, setRefusedType] = useState<HealthType>();
  const failedTypes = lastResult?.status === 'failed' ? lastResult.failedTypes : [];

  const describeType = (type: HealthType): string | undefined => {
    if (!enabledTypes.includes(type)) return 'Off';
    if (!activeTypes.includes(type)) return 'Needs permission';
    if (failedTypes.includes(type)) return "Didn't sync last time";
    const summary = summaries?.get(type);
    if (progress && isFirstSync && !summary?.latestCopy) return 'Checking…';
    return summary && describeTypeSummary(summary, today, formatter);
  };
  const toggleType = (type: HealthType, isOn: boolean): void => {
    if (!isOn) disableMutation.mutate([type]);
    else if (!enableMutation.isPending) {
      enableMutation.mutate([type], { onSuccess: ([refused]) => setRefusedType(refused) });
    }
  };
  const openSettingsAndClose = (): void => {
    setRefusedType(undefined);
    openHubSettings();
  };

  return (
    <>
      <HealthTypeToggles
        checkedTypes={activeTypes}
        onChange={toggleType}
        describeType={describeType}
      />
      {refusedType && (
        <Dialog
          isVisible
          title={`${HEALTH_TYPE_LABELS[refusedType]}: not allowed`}
          message="Android stops asking after two refusals. You can allow it in Health Connect, under App permissions."
          actions={[
            {
              label: 'Open Health Connect',
              onPress: openSettingsAndClose,
              testID: 'health.refused.openSettings',
            },
          ]}
          dismissLabel="Not now"
          onDismiss={() => setRefusedType(undefined)}
        />
      )}
    </>
  );
}
