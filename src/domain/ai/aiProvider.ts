import { z } from 'zod';
import type { Settings } from '../settings';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
const MAX_FIELD_LENGTH = 500;
const LENGTH_MESSAGE = `Use at most ${MAX_FIELD_LENGTH} characters.`;

function parseUrl(text: string): URL | null {
  try {
    return new URL(text.includes('://') ? text : `https://${text}`);
  } catch {
    return null;
  }
}

/** Accepts an address without its scheme, with a trailing slash or with the endpoint's path. */
const baseUrlSchema = z
  .string()
  .trim()
  .min(1, "Enter the provider's address.")
  .max(MAX_FIELD_LENGTH, LENGTH_MESSAGE)
  .transform((text, context) => {
    const rejectUrl = (message: string): never => {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    };
    const url = /\s/.test(text) ? null : parseUrl(text);
    if (!url) return rejectUrl("That isn't a web address.");
    const isLoopback = url.protocol === 'http:' && LOOPBACK_HOSTNAMES.includes(url.hostname);
    if (url.protocol !== 'https:' && !isLoopback) {
      return rejectUrl('Use an https address, so that your data is encrypted.');
    }
    if (url.username || url.password || url.search) {
      return rejectUrl('Remove the sign-in details or the part from "?". A key goes in API key.');
    }
    return url.origin + url.pathname.replace(/(\/chat\/completions)?\/*$/, '');
  });

export const aiProviderSchema = z.object({
  baseUrl: baseUrlSchema,
  model: z.string().trim().min(1, "Enter the model's name.").max(MAX_FIELD_LENGTH, LENGTH_MESSAGE),
});
export type AiProvider = z.output<typeof aiProviderSchema>;

export const aiProviderFormSchema = aiProviderSchema.extend({
  /** Empty keeps the key that is saved for the same host. */
  apiKey: z
    .string()
    .trim()
    .max(MAX_FIELD_LENGTH, LENGTH_MESSAGE)
    .transform((text) => text.replace(/^Bearer\s+/i, ''))
    .refine((text) => /^[!-~]*$/.test(text), 'A key has no spaces or accents. Paste it again.'),
});
export type AiProviderForm = z.output<typeof aiProviderFormSchema>;

/** Includes the port, if the address has one. Consent and the key are bound to this value. */
export function getProviderHost(provider: AiProvider): string {
  return new URL(provider.baseUrl).host;
}

/** Returns the host of a typed address, or null if the address is not valid. */
export function findAddressHost(address: string): string | null {
  const baseUrl = baseUrlSchema.safeParse(address).data;
  return baseUrl ? new URL(baseUrl).host : null;
}

export type AiAccess =
  | { status: 'unconfigured'; provider: null; host: null }
  | { status: 'off' | 'on'; provider: AiProvider; host: string };

export function getAiAccess(
  settings: Pick<Settings, 'aiConsent' | 'aiConsentHost' | 'aiProvider'>,
  bundledProvider: AiProvider | null,
): AiAccess {
  const provider = aiProviderSchema.safeParse(settings.aiProvider ?? bundledProvider).data;
  if (!provider) return { status: 'unconfigured', provider: null, host: null };
  const host = getProviderHost(provider);
  const isOn = settings.aiConsent && settings.aiConsentHost === host;
  return { status: isOn ? 'on' : 'off', provider, host };
}
