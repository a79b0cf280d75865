import { useState } from 'react';
import { listOfferedTypes, type HealthType } from '../../domain/health/healthTypes';
import { connectHealthTypes } from '../../usecases/health/healthAccess';
import { useSetting } from '../useSettings';
import { useAccessMutation } from './useHealthAccess';
import { useEnabledTypes } from './useSyncStatus';

export interface ConnectForm {
  selectedTypes: HealthType[];
  setTypeSelected: (type: HealthType, isSelected: boolean) => void;
  connectTypes: () => void;
  isConnecting: boolean;
}

/** The choice of types before a first connection. It starts with the last choice, or all types. */
export function useConnectForm(onAnswer: (isConnected: boolean) => void): ConnectForm {
  const offeredTypes = listOfferedTypes(useSetting('cycleEnabled'));
  const enabledTypes = useEnabledTypes();
  const [choices, setChoices] = useState<Partial<Record<HealthType, boolean>>>({});
  const { mutate, isPending } = useAccessMutation(connectHealthTypes);
  const defaultTypes = enabledTypes.length > 0 ? enabledTypes : offeredTypes;
  const selectedTypes = offeredTypes.filter((type) => choices[type] ?? defaultTypes.includes(type));
  return {
    selectedTypes,
    setTypeSelected: (type, isSelected) => setChoices({ ...choices, [type]: isSelected }),
    connectTypes: () => mutate(selectedTypes, { onSuccess: onAnswer }),
    isConnecting: isPending,
  };
}
