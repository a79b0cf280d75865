import { openSettings, openURL } from 'expo-linking';
import { Share } from 'react-native';

export interface ExternalApps {
  /** Rejects if no installed app handles the URL. */
  openUrl: (url: string) => Promise<void>;
  /** Opens Tessera's page in the Android settings. */
  openAppSettings: () => Promise<void>;
  shareText: (content: { subject: string; message: string }) => Promise<void>;
}

export const deviceExternalApps: ExternalApps = {
  openUrl: async (url) => {
    await openURL(url);
  },
  openAppSettings: openSettings,
  shareText: async ({ subject, message }) => {
    await Share.share({ title: subject, message });
  },
};
