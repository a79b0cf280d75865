import type { ReactNode } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { Dictation } from '../../hooks/meal/useDictation';
import { Banner } from '../ui';
import { MicrophoneCard } from './MicrophoneCard';

/** The microphone, or the reason why it cannot be used with the next step. */
export function DictationPanel({ dictation }: { dictation: Dictation }): ReactNode {
  const { externalApps } = useServices();
  const { status, startListening, downloadLanguage } = dictation;
  const retryAction = { label: 'Try again', onPress: startListening, testID: 'voice.retry' };
  const downloadAction = {
    label: status === 'downloading' ? 'Downloading…' : 'Download language',
    isLoading: status === 'downloading',
    onPress: downloadLanguage,
    testID: 'voice.download',
  };

  switch (status) {
    case 'denied':
      return (
        <Banner
          icon="mic-off"
          title="Microphone access is off"
          message="Type your meal below, or allow the microphone in your phone's settings."
          actions={[
            { label: 'Open settings', onPress: () => void externalApps.openAppSettings() },
            retryAction,
          ]}
        />
      );
    case 'unsupported':
      return (
        <Banner
          icon="mic-off"
          title="Voice isn't available on this phone"
          message="Private, on-phone speech recognition needs Android 13 or later and a supported language. Type your meal below."
        />
      );
    case 'languageMissing':
    case 'downloading':
      return (
        <Banner
          icon="cloud-download"
          title="Your language isn't installed yet"
          message="Your voice never leaves this phone, so it needs a one-time download. Or type your meal below."
          actions={[downloadAction]}
        />
      );
    case 'downloadPending':
      return (
        <Banner
          icon="cloud-download"
          title="Android is handling the download"
          message="It can take a few minutes and may wait for Wi-Fi. Until then, type your meal below."
          actions={[retryAction]}
        />
      );
    case 'downloadFailed':
      return (
        <Banner
          icon="alert-circle"
          color="danger"
          title="Couldn't download your language"
          message="Check your connection and try again, or type your meal below."
          actions={[downloadAction]}
        />
      );
    default:
      return <MicrophoneCard dictation={dictation} />;
  }
}
