import { useMemo } from 'react';
import { useServices } from '../../context/ServicesContext';
import { getAiFailure, type AiFailure } from '../../domain/ai/aiError';
import { getAiAccess, type AiAccess } from '../../domain/ai/aiProvider';
import { useIsOnline } from '../useIsOnline';
import { useSetting } from '../useSettings';
import { useStoreValue } from '../useStoreValue';

export function useAiAccess(): AiAccess {
  const aiConsent = useSetting('aiConsent');
  const aiConsentHost = useSetting('aiConsentHost');
  const aiProvider = useSetting('aiProvider');
  const bundledProvider = useStoreValue(useServices().bundledAiProvider);
  return useMemo(
    () => getAiAccess({ aiConsent, aiConsentHost, aiProvider }, bundledProvider),
    [aiConsent, aiConsentHost, aiProvider, bundledProvider],
  );
}

/** Returns why no request can be sent, or null. Being offline takes precedence. */
export function useAiBlocker(): AiFailure | null {
  const { status } = useAiAccess();
  if (!useIsOnline()) return getAiFailure('offline');
  return status === 'on' ? null : getAiFailure('consentMissing');
}
