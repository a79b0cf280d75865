import {
  getAiAccess,
  getProviderHost,
  type AiProvider,
  type AiProviderForm,
} from '../../domain/ai/aiProvider';
import type { Services } from '../services';

type ProviderServices = Pick<Services, 'settingsStore' | 'secretStore' | 'bundledAiProvider'>;

/** A new host resets consent. Null selects the build's provider, if it has one. */
async function selectProvider(
  services: ProviderServices,
  aiProvider: AiProvider | null,
): Promise<void> {
  const { settingsStore, bundledAiProvider } = services;
  const settings = { ...settingsStore.getValue(), aiProvider };
  const { status, host } = getAiAccess(settings, bundledAiProvider.getValue());
  const aiConsent = status === 'on';
  await settingsStore.update({ aiProvider, aiConsent, aiConsentHost: aiConsent ? host : null });
}

/** An empty apiKey keeps a key saved for the same host, and deletes one saved for another. */
export async function saveAiProvider(
  services: ProviderServices,
  { apiKey, ...provider }: AiProviderForm,
): Promise<void> {
  const { secretStore } = services;
  const host = getProviderHost(provider);
  if (apiKey) await secretStore.writeAiKey({ host, apiKey });
  else if ((await secretStore.readAiKey())?.host !== host) await secretStore.deleteAiKey();
  await selectProvider(services, provider);
}

/** Forgets the user's provider and its key. */
export async function removeAiProvider(services: ProviderServices): Promise<void> {
  await selectProvider(services, null);
  await services.secretStore.deleteAiKey();
}
