import type { IconName } from '../../theme';

interface PrivacySection {
  title: string;
  facts: { icon: IconName; title: string; text: string }[];
}

/** docs/privacy.md states the same facts; change both together. */
export const PRIVACY_SECTIONS: PrivacySection[] = [
  {
    title: 'Stored on this phone',
    facts: [
      {
        icon: 'albums-outline',
        title: 'Your log',
        text: "Entries, notes, vitals, AI insights and your Ask conversation, in Tessera's private storage. Other apps can't read it. It is protected by your phone's encryption; Tessera adds none of its own.",
      },
      {
        icon: 'image-outline',
        title: 'Photos you keep',
        text: 'A meal photo stays only if you choose to keep it, and without its location. Voice is never saved as audio.',
      },
      {
        icon: 'key-outline',
        title: 'Settings and your AI key',
        text: 'The key is encrypted with the Android Keystore. It is never in an export.',
      },
      {
        icon: 'cloud-offline-outline',
        title: 'No automatic backup',
        text: "Android's cloud backup and phone-to-phone transfer are off for Tessera. To keep your log when you change phones or uninstall, export a backup first.",
      },
    ],
  },
  {
    title: 'Sent to the AI provider',
    facts: [
      {
        icon: 'hand-left-outline',
        title: 'Only when you ask',
        text: "AI is off until you turn it on. Each request needs your tap and goes only to the provider named in Settings, with your key. That provider's terms decide how long it keeps the data.",
      },
      {
        icon: 'restaurant-outline',
        title: 'Meals',
        text: "Parse sends the transcript's text, never audio. Analyse sends one resized photo. Gut guidance sends that meal's name, type, items and tags.",
      },
      {
        icon: 'sparkles-outline',
        title: 'Insights',
        text: 'Daily values for up to 90 days, with the names of your foods, tags and substances; the patterns found on your phone; and topics you rated down. No notes.',
      },
      {
        icon: 'chatbubble-outline',
        title: 'Ask',
        text: 'Your question, the last 10 messages, the same daily values and patterns, monthly averages of older data, and the days of any month you name. Notes are included only if you ask about them, and you can remove them before sending.',
      },
      {
        icon: 'flower-outline',
        title: 'Cycle data',
        text: 'Included in Insights and Ask only while cycle tracking is on.',
      },
    ],
  },
  {
    title: 'Shared by you',
    facts: [
      {
        icon: 'share-outline',
        title: 'Exports and reports',
        text: 'They are made on this phone and go only to the app that you pick. They are not encrypted, and a backup holds your whole log, cycle data included. Tessera removes its copy at the next launch.',
      },
      {
        icon: 'bulb-outline',
        title: 'Suggestions',
        text: "A draft opens in your mail or sharing app. It contains the app's version and nothing from your log.",
      },
    ],
  },
  {
    title: 'Permissions',
    facts: [
      {
        icon: 'watch-outline',
        title: 'Health Connect',
        text: 'Reads the types that you choose, only while Tessera is open: sleep, steps, workouts, weight, periods, HRV, resting heart rate, blood oxygen, temperature, water and glucose. Data older than 30 days is read only if you ask. Tessera never writes to it.',
      },
      {
        icon: 'camera-outline',
        title: 'Camera',
        text: 'Takes a meal photo when you ask.',
      },
      {
        icon: 'mic-outline',
        title: 'Microphone',
        text: 'Turns a spoken meal into text, on this phone.',
      },
      {
        icon: 'notifications-outline',
        title: 'Notifications and start-up',
        text: 'Shows the daily reminder, and sets it again after the phone restarts.',
      },
      {
        icon: 'finger-print-outline',
        title: 'Biometrics',
        text: 'Opens the app lock. Android does the check; Tessera never sees your fingerprint or face.',
      },
      {
        icon: 'globe-outline',
        title: 'Internet and network state',
        text: 'Sends AI requests, and tells whether you are offline.',
      },
      {
        icon: 'eye-off-outline',
        title: 'Screenshot detection',
        text: "Required by the component that hides a locked Tessera in recent apps. Tessera doesn't record or use it.",
      },
    ],
  },
  {
    title: 'Deleting',
    facts: [
      {
        icon: 'trash-outline',
        title: 'Delete all data',
        text: "Erases your log, photos, settings, key and reminders from this phone. It can't reach files you shared, data sent to an AI provider, or Health Connect's own records.",
      },
    ],
  },
];
