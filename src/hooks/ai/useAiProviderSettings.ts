import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';
import type { AiProviderForm } from '../../domain/ai/aiProvider';
import { removeAiProvider, saveAiProvider } from '../../usecases/ai/saveAiProvider';
import { useLogQuery } from '../useLogQuery';

interface AiProviderSettings {
  /** The host that has a saved key. The key itself never reaches a screen. */
  keyHost: string | null;
  /** Each resolves with true on success, and shows a failure as a toast. */
  saveProvider: (form: AiProviderForm) => Promise<boolean>;
  removeProvider: () => Promise<boolean>;
  removeKey: () => Promise<boolean>;
}

export function useAiProviderSettings(): AiProviderSettings {
  const services = useServices();
  const showToast = useShowToast();
  const keyHostQuery = useLogQuery(
    ['aiKeyHost'],
    async ({ secretStore }) => (await secretStore.readAiKey())?.host ?? null,
  );

  const applyChange = async (change: Promise<void>, message: string): Promise<boolean> => {
    try {
      await change;
      showToast({ message });
      return true;
    } catch {
      showToast({ tone: 'error', message: "Couldn't save that setting. Try again." });
      return false;
    } finally {
      void keyHostQuery.refetch();
    }
  };

  return {
    keyHost: keyHostQuery.data ?? null,
    saveProvider: (form) => applyChange(saveAiProvider(services, form), 'Provider saved'),
    removeProvider: () => applyChange(removeAiProvider(services), 'Provider removed'),
    removeKey: () => applyChange(services.secretStore.deleteAiKey(), 'Key removed'),
  };
}
