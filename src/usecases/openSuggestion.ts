import type { AppInfo } from '../services/appInfo';
import type { Services } from './services';

const SUBJECT = 'A suggestion for Tessera';

/** Opens a draft in the mail app, or the share sheet if there is none. It holds no log data. */
export async function openSuggestion(
  { externalApps }: Pick<Services, 'externalApps'>,
  { version, feedbackEmail }: AppInfo,
): Promise<void> {
  const message = `My suggestion for Tessera ${version}:\r\n\r\n`;
  const query = `subject=${encodeURIComponent(SUBJECT)}&body=${encodeURIComponent(message)}`;
  await externalApps
    .openUrl(`mailto:${feedbackEmail ?? ''}?${query}`)
    .catch(() => externalApps.shareText({ subject: SUBJECT, message }));
}
