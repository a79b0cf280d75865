import Constants from 'expo-constants';
import { aiProviderSchema, type AiProvider } from '../../domain/ai/aiProvider';

/** Returns the provider of `AI_BASE_URL` and `AI_MODEL` at build time, if both are valid. */
export function readBundledAiProvider(): AiProvider | null {
  const extra = Constants.expoConfig?.extra;
  const provider = { baseUrl: extra?.aiBaseUrl, model: extra?.aiModel };
  return aiProviderSchema.safeParse(provider).data ?? null;
}
