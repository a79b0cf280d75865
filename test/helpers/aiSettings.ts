import { FAKE_AI_PROVIDER } from '../../dev/FakeAiClient';
import { getProviderHost } from '../../src/domain/ai/aiProvider';

/** The settings of a user who has consented to the fake provider. */
export const AI_ON_SETTINGS = { aiConsent: true, aiConsentHost: getProviderHost(FAKE_AI_PROVIDER) };
