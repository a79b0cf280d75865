import type { ExternalApps } from '../../src/services/externalApps';

/** Records what the app asked other apps to open. */
export class FakeExternalApps implements ExternalApps {
  openedUrls: string[] = [];
  sharedTexts: { subject: string; message: string }[] = [];
  appSettingsOpenCount = 0;
  canOpenUrls = true;

  openUrl = async (url: string): Promise<void> => {
    if (!this.canOpenUrls) throw new Error('no activity handles the URL');
    this.openedUrls.push(url);
  };

  openAppSettings = async (): Promise<void> => {
    this.appSettingsOpenCount += 1;
  };

  shareText = async (content: { subject: string; message: string }): Promise<void> => {
    this.sharedTexts.push(content);
  };
}
