interface FailureText {
  message: string;
  nextStep: string;
  /** True if the next step is in Settings > AI. */
  needsSettings?: boolean;
}

const FAILURE_TEXTS = {
  offline: {
    message: 'Needs internet.',
    nextStep:
      "The provider couldn't be reached. Check your connection, and its address in AI settings.",
  },
  timeout: { message: 'AI took too long to answer.', nextStep: 'Nothing was lost. Try again.' },
  busy: { message: 'AI is busy, try in a minute.', nextStep: 'Nothing was lost.' },
  unreadable: { message: "Couldn't read the result; try again.", nextStep: 'Nothing was lost.' },
  refused: { message: 'The provider declined to answer.', nextStep: 'Nothing was lost.' },
  cancelled: { message: 'Stopped before an answer came.', nextStep: 'Try again.' },
  providerFailed: { message: 'The provider had a problem.', nextStep: 'Try again in a moment.' },
  responseTooLarge: { message: 'The answer was too long to read.', nextStep: 'Try again.' },
  storageFailed: {
    message: "Couldn't use your phone's storage.",
    nextStep: 'Check that it has free space, then try again.',
  },
  consentMissing: {
    message: 'AI features are off.',
    nextStep: 'Nothing was sent. Turn them on in AI settings.',
    needsSettings: true,
  },
  keyRejected: {
    message: "The provider didn't accept your key.",
    nextStep: 'Enter a valid key in AI settings.',
    needsSettings: true,
  },
  modelUnknown: {
    message: "The provider doesn't know this model.",
    nextStep: 'Check the model name and the address in AI settings.',
    needsSettings: true,
  },
  creditExhausted: {
    message: 'Your provider account is out of credit.',
    nextStep: 'Add credit with the provider, or choose another one in AI settings.',
    needsSettings: true,
  },
  imagesUnsupported: {
    message: "This model can't read photos.",
    nextStep: 'Choose a model with image support in AI settings, or type the meal.',
    needsSettings: true,
  },
  requestTooLarge: {
    message: 'The request is too long for this model.',
    nextStep: 'Choose a model with a larger context in AI settings.',
    needsSettings: true,
  },
  addressInvalid: {
    message: "This address isn't a Chat Completions service.",
    nextStep: 'Check the address in AI settings. It usually ends in /v1.',
    needsSettings: true,
  },
  redirected: {
    message: 'The provider pointed to another address.',
    nextStep: 'Tessera never follows redirects. Enter the final address in AI settings.',
    needsSettings: true,
  },
} satisfies Record<string, FailureText>;

export type AiErrorCode = keyof typeof FAILURE_TEXTS;
export const AI_ERROR_CODES = Object.keys(FAILURE_TEXTS) as [AiErrorCode, ...AiErrorCode[]];

/** What the user is told about a failed AI action. */
export interface AiFailure extends FailureText {
  code: AiErrorCode;
}

/** It has no `cause`, because a transport error holds the API key and the request body. */
export class AiError extends Error {
  readonly code: AiErrorCode;
  /** The model's own words, if code is `refused` and it gave any. */
  readonly refusal: string | null;

  constructor(code: AiErrorCode, refusal: string | null = null) {
    super(`AI request failed with code ${code}`);
    this.name = 'AiError';
    this.code = code;
    this.refusal = refusal;
  }
}

export function getAiFailure(code: AiErrorCode, refusal: string | null = null): AiFailure {
  const text = FAILURE_TEXTS[code];
  return { ...text, code, message: refusal ?? text.message };
}

/** Every step of an AI action other than the request itself reads or writes local storage. */
export function describeAiError(error: unknown): AiFailure {
  return error instanceof AiError
    ? getAiFailure(error.code, error.refusal)
    : getAiFailure('storageFailed');
}
