import Constants from 'expo-constants';

export interface AppInfo {
  version: string;
  /** The recipient of suggestions, from the build setting FEEDBACK_EMAIL. */
  feedbackEmail: string | null;
}

export function readAppInfo(): AppInfo {
  const feedbackEmail: unknown = Constants.expoConfig?.extra?.feedbackEmail;
  return {
    version: Constants.expoConfig?.version ?? 'unknown',
    feedbackEmail: typeof feedbackEmail === 'string' ? feedbackEmail : null,
  };
}
